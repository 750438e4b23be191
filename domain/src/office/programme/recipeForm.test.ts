import { expect, it } from 'vitest';

import { getNextIngredientKey, recipeFormSchema } from './recipeForm';

const LEEKS = { key: 0, name: 'leeks' };
const BUTTER = { key: 1, name: 'butter' };

function parseStepIndexes(ingredients, ingredientKeys) {
  const recipe = { title: 'Soup', course: 'starter', servings: 4, minutes: 30, allergens: [] };
  const steps = [{ text: 'Melt the butter.', ingredientKeys }];
  return recipeFormSchema.parse({ ...recipe, ingredients, steps }).steps[0].ingredientIndexes;
}

it('keeps a step linked to an ingredient that moved', () => {
  expect(parseStepIndexes([BUTTER, LEEKS], [BUTTER.key])).toEqual([0]);
});

it('unlinks a step from a removed ingredient', () => {
  expect(parseStepIndexes([BUTTER], [LEEKS.key])).toEqual([]);
});

it('does not reuse a key that a step still holds', () => {
  const steps = [{ ingredientKeys: [BUTTER.key] }];

  expect(getNextIngredientKey({ ingredients: [LEEKS], steps })).toBe(2);
});
