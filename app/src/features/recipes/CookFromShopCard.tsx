import { rankRecipesByPurchases } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { PurchaseMatchCard } from './PurchaseMatchCard';
import { useReceiptPurchases } from './useReceiptPurchases';
import { useRecipes } from './useRecipes';

/** The best recipe for a receipt, and a link to the others. Renders nothing when none matches. */
export function CookFromShopCard({ receiptId }: { receiptId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipes = useRecipes().data ?? [];
  const purchases = useReceiptPurchases(receiptId).data;
  const [bestMatch, ...otherMatches] = purchases ? rankRecipesByPurchases(recipes, purchases) : [];

  if (!bestMatch) {
    return null;
  }
  return (
    <Column>
      <PurchaseMatchCard
        match={bestMatch}
        receiptId={receiptId}
        eyebrow={t('recipes.cookFromShop')}
      />
      {otherMatches.length > 0 && (
        <Button
          isCompact
          variant="link"
          label={t('recipes.moreFromShop', { count: otherMatches.length })}
          onPress={() => navigation.navigate('RelatedRecipes', { receiptId })}
        />
      )}
    </Column>
  );
}
