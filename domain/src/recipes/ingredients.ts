import sumBy from 'lodash/sumBy.js';
import uniqWith from 'lodash/uniqWith.js';
import upperFirst from 'lodash/upperFirst.js';

import type { ListItemDraft } from '../list';
import { formatAmount, roundAmount } from '../quantities';
import type { Ingredient, Recipe } from './schemas';

type ScalableRecipe = Pick<Recipe, 'servings' | 'ingredients'>;

/** Always scales the base amounts, so that rounding errors do not accumulate. */
export function scaleIngredients(recipe: ScalableRecipe, servings: number): Ingredient[] {
  return recipe.ingredients.map(ingredient => {
    if (ingredient.qty === null) {
      return ingredient;
    }
    const qty = (ingredient.qty * servings) / recipe.servings;
    return { ...ingredient, ...roundAmount({ qty, unit: ingredient.unit }) };
  });
}

function isSameIngredient(first: Ingredient, second: Ingredient): boolean {
  return (
    first.name === second.name && first.unit === second.unit && first.productId === second.productId
  );
}

/** Scaled amounts for the whole dish: an ingredient that is listed for several steps is summed. */
export function listIngredientTotals(recipe: ScalableRecipe, servings: number): Ingredient[] {
  const totals = uniqWith(recipe.ingredients, isSameIngredient).map(ingredient => {
    const entries = recipe.ingredients.filter(entry => isSameIngredient(entry, ingredient));
    const qty = sumBy(entries, entry => entry.qty ?? 0);
    return { ...ingredient, qty: qty > 0 ? qty : null };
  });
  return scaleIngredients({ servings: recipe.servings, ingredients: totals }, servings);
}

/** Null for an ingredient that is added to taste. */
export function formatIngredientAmount({ qty, unit }: Ingredient): string | null {
  return qty === null ? null : formatAmount({ qty, unit });
}

/** For example `450 g paella rice` or `onions × 1`. A trailing count needs no singular name. */
export function formatIngredient(ingredient: Ingredient): string {
  const { name, unit } = ingredient;
  const amount = formatIngredientAmount(ingredient);
  if (amount === null) {
    return name;
  }
  return unit === null ? `${name} × ${amount}` : `${amount} ${name}`;
}

export function createListItemDraft(ingredient: Ingredient, recipeId: string): ListItemDraft {
  return {
    text: upperFirst(ingredient.name),
    qty: formatIngredientAmount(ingredient),
    productId: ingredient.productId,
    recipeId,
  };
}
