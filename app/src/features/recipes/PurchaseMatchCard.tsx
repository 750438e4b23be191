import type { PurchaseMatch } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../components/Picture';
import { WideCard } from '../../components/WideCard';

interface PurchaseMatchCardProps {
  match: PurchaseMatch;
  receiptId: string;
  eyebrow: string;
}

export function PurchaseMatchCard({
  match,
  receiptId,
  eyebrow,
}: PurchaseMatchCardProps): ReactNode {
  const { recipe, purchasedCount, ingredientCount } = match;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WideCard
      art={<Thumbnail image={recipe.image} tint={recipe.department} width={60} />}
      eyebrow={eyebrow}
      title={recipe.title}
      detail={t('recipes.boughtCount', { purchasedCount, ingredientCount })}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id, receiptId })}
    />
  );
}
