import {
  createListItemDraft,
  isIngredientAvailable,
  listIngredientTotals,
  type Recipe,
} from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { useAddToList } from '../../features/list/useAddToList';
import { useOffersByProduct } from '../../features/offers/useOffersByProduct';
import { useReceiptPurchases } from '../../features/recipes/useReceiptPurchases';
import { IngredientRow } from './IngredientRow';

interface IngredientListProps {
  recipe: Recipe;
  servings: number;
  /** Ingredients bought on this receipt are marked, and are not added to the list. */
  receiptId: string | undefined;
}

export function IngredientList({ recipe, servings, receiptId }: IngredientListProps): ReactNode {
  const { t } = useTranslation();
  const addToList = useAddToList();
  const offersByProduct = useOffersByProduct();
  const purchases = useReceiptPurchases(receiptId).data;
  const ingredients = listIngredientTotals(recipe, servings);
  const missingIngredients = purchases
    ? ingredients.filter(ingredient => !isIngredientAvailable(ingredient, purchases))
    : ingredients;
  const missingCount = missingIngredients.length;
  const addLabel =
    missingCount === ingredients.length
      ? t('recipes.addIngredients')
      : t('recipes.addMissing', { count: missingCount });

  function addMissingIngredients(): void {
    addToList(missingIngredients.map(ingredient => createListItemDraft(ingredient, recipe.id)));
  }

  return (
    <Column gap="gutter">
      <Column>
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={index}
            ingredient={ingredient}
            offer={ingredient.productId ? offersByProduct.get(ingredient.productId) : undefined}
            isPurchased={!missingIngredients.includes(ingredient)}
          />
        ))}
      </Column>
      {missingCount === 0 ? (
        <Notice
          icon="checkmark-circle-outline"
          tint="produce"
          message={t('recipes.nothingMissing')}
        />
      ) : (
        <Button variant="outline" icon="add" label={addLabel} onPress={addMissingIngredients} />
      )}
    </Column>
  );
}
