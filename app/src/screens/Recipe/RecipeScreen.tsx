import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailQueryView } from '../../components/DetailQueryView';
import { useRecipe } from '../../features/recipes/useRecipes';
import type { ScreenProps } from '../../libs/routes';
import { RecipeDetail } from './RecipeDetail';

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactNode {
  const { recipeId, receiptId } = route.params;
  const { t } = useTranslation();
  const query = useRecipe(recipeId);

  return (
    <DetailQueryView title={t('recipes.detailTitle')} query={query}>
      {recipe => <RecipeDetail key={recipe.id} recipe={recipe} receiptId={receiptId} />}
    </DetailQueryView>
  );
}
