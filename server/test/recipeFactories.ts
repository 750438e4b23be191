import { type RecipeInput, recipeInputSchema } from '@punnet/domain/recipes';
import type { z } from 'zod';

import { createRecipe } from '../src/recipes/recipeWrites';
import type { Server } from '../src/server';

type RecipeOverrides = Partial<z.input<typeof recipeInputSchema>>;

export function buildRecipeInput(overrides: RecipeOverrides = {}): RecipeInput {
  return recipeInputSchema.parse({
    title: 'Leek soup',
    course: 'starter',
    servings: 4,
    minutes: 30,
    allergens: [],
    ingredients: [{ name: 'leeks', qty: 500, unit: 'g' }],
    steps: [{ text: 'Simmer the leeks.', ingredientIndexes: [0] }],
    ...overrides,
  });
}

/** Returns the recipe's id. */
export async function createTestRecipe(
  { context }: Server,
  overrides: RecipeOverrides = {},
): Promise<string> {
  const recipeId = await context.db
    .transaction()
    .execute(transaction => createRecipe(transaction, buildRecipeInput(overrides)));
  context.contentCache.clear();
  return recipeId;
}
