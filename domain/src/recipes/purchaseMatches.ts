import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { countDaysBetween } from '../calendar';
import { type BoughtProduct, listEdibleProducts } from '../receipts';
import type { Ingredient, Recipe } from './schemas';

/** The extra score of a product on its last day. Each purchased ingredient scores 1. */
const MAX_URGENCY_SCORE = 4;
/** The fewest purchased ingredients that match a recipe whose main ingredient is missing. */
const MIN_PURCHASED_COUNT = 2;

/** The products of one receipt, as they stand today. */
export interface Purchases {
  /** By the id of each edible product: 0 on its last day, Infinity if it is not perishable. */
  daysLeftByProduct: ReadonlyMap<string, number>;
  expiredProductIds: ReadonlySet<string>;
}

export interface PurchaseMatch {
  recipe: Recipe;
  purchasedCount: number;
  /** An ingredient that the recipe lists twice counts once. */
  ingredientCount: number;
  score: number;
}

export function classifyPurchases(products: readonly BoughtProduct[], today: string): Purchases {
  const edibleProducts = listEdibleProducts(products, today);
  const expiredProducts = difference(products, edibleProducts).filter(
    ({ state }) => state === 'unused',
  );
  return {
    daysLeftByProduct: new Map(
      edibleProducts.map(({ product, bestBy }) => [
        product.id,
        bestBy === null ? Infinity : countDaysBetween(today, bestBy),
      ]),
    ),
    expiredProductIds: new Set(expiredProducts.map(({ product }) => product.id)),
  };
}

/** Whether the ingredient was purchased and is still edible. */
export function isIngredientAvailable({ productId }: Ingredient, purchases: Purchases): boolean {
  return productId !== null && purchases.daysLeftByProduct.has(productId);
}

function matchRecipe(recipe: Recipe, purchases: Purchases): PurchaseMatch | null {
  const ingredients = uniqBy(recipe.ingredients, ({ productId, name }) => productId ?? name);
  const productIds = compact(ingredients.map(({ productId }) => productId));
  if (productIds.some(productId => purchases.expiredProductIds.has(productId))) {
    return null;
  }

  const [mainIngredient] = ingredients;
  const hasMainIngredient = mainIngredient && isIngredientAvailable(mainIngredient, purchases);
  const dayCounts = productIds.flatMap(id => purchases.daysLeftByProduct.get(id) ?? []);
  if (!hasMainIngredient && dayCounts.length < MIN_PURCHASED_COUNT) {
    return null;
  }
  return {
    recipe,
    purchasedCount: dayCounts.length,
    ingredientCount: ingredients.length,
    score: sumBy(dayCounts, daysLeft => 1 + MAX_URGENCY_SCORE / (daysLeft + 1)),
  };
}

/**
 * Ranks recipes by how many purchases they use and how soon those expire. A recipe that calls for
 * an expired purchase is left out, since suggesting it would invite eating that purchase.
 */
export function rankRecipesByPurchases(
  recipes: readonly Recipe[],
  purchases: Purchases,
): PurchaseMatch[] {
  const matches = compact(recipes.map(recipe => matchRecipe(recipe, purchases)));
  return orderBy(
    matches,
    ['score', match => match.ingredientCount - match.purchasedCount],
    ['desc', 'asc'],
  );
}
