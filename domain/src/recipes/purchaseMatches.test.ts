import { expect, it } from 'vitest';

import { addDays } from '../calendar';
import { classifyPurchases, rankRecipesByPurchases } from './purchaseMatches';

const TODAY = '2027-01-06';

function createRecipe(title, productIds) {
  return { title, ingredients: productIds.map(productId => ({ name: productId, productId })) };
}

function createPurchase(id, daysLeft, state = 'unused') {
  return { product: { id }, bestBy: daysLeft === null ? null : addDays(TODAY, daysLeft), state };
}

const recipes = [
  createRecipe('Apple pie', ['apples', 'butter', 'flour', 'butter']),
  createRecipe('Prawn rice', ['prawns', 'rice', 'chard']),
];

function rankRecipes(...products) {
  return rankRecipesByPurchases(recipes, classifyPurchases(products, TODAY));
}

function getTitles(matches) {
  return matches.map(match => match.recipe.title);
}

it('ranks first the recipe whose purchase expires first', () => {
  const matches = rankRecipes(
    createPurchase('apples', 20),
    createPurchase('flour', null),
    createPurchase('prawns', 0),
  );

  expect(getTitles(matches)).toEqual(['Prawn rice', 'Apple pie']);
});

it('ranks first the recipe that uses more purchases', () => {
  const matches = rankRecipes(
    createPurchase('apples', 2),
    createPurchase('prawns', 2),
    createPurchase('rice', null),
  );

  expect(getTitles(matches)).toEqual(['Prawn rice', 'Apple pie']);
});

it('leaves out a recipe that calls for an expired purchase', () => {
  const matches = rankRecipes(
    createPurchase('prawns', -1),
    createPurchase('rice', null),
    createPurchase('chard', 3),
  );

  expect(matches).toEqual([]);
});

it('leaves out a recipe that shares only one minor ingredient', () => {
  expect(rankRecipes(createPurchase('butter', 10))).toEqual([]);
});

it('counts a used purchase as missing', () => {
  const matches = rankRecipes(createPurchase('prawns', 1), createPurchase('chard', 3, 'used'));

  expect(matches).toMatchObject([{ purchasedCount: 1, ingredientCount: 3 }]);
});

it('counts a repeated ingredient once', () => {
  const matches = rankRecipes(createPurchase('apples', 20), createPurchase('butter', 10));

  expect(matches).toMatchObject([{ purchasedCount: 2, ingredientCount: 3 }]);
});
