import { expect, it } from 'vitest';

import { recipeInputSchema } from './inputSchema';

const validInput = {
  title: 'Leek soup',
  course: 'starter',
  servings: 4,
  minutes: 30,
  allergens: [],
  ingredients: [{ name: 'leeks' }],
  steps: [{ text: 'Simmer.' }],
};

it.each([
  ['title', { title: ' ' }],
  ['servings', { servings: 13 }],
  ['allergens', { allergens: undefined }],
  ['ingredients', { ingredients: [] }],
  ['ingredients.0.qty', { ingredients: [{ name: 'leeks', unit: 'g' }] }],
  ['steps.0.timerSec', { steps: [{ text: 'Simmer.', timerSec: 0 }] }],
  ['steps.0.ingredientIndexes', { steps: [{ text: 'Simmer.', ingredientIndexes: [1] }] }],
])('reports an invalid %s at its path', (expectedPath, overrides) => {
  const { error } = recipeInputSchema.safeParse({ ...validInput, ...overrides });

  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([expectedPath]);
});

it('removes duplicate allergens', () => {
  const { allergens } = recipeInputSchema.parse({ ...validInput, allergens: ['milk', 'milk'] });

  expect(allergens).toEqual(['milk']);
});
