import type { RecipeInput } from '@punnet/domain/recipes';

import { type Database, isConstraintViolation } from '../platform/database/connection';
import { createNotFoundError, HttpError } from '../platform/http/httpError';

type RecipeParts = Pick<RecipeInput, 'allergens' | 'ingredients' | 'steps'>;

const PART_TABLES = ['recipeAllergen', 'recipeIngredient', 'recipeStep'] as const;

async function insertIngredients(
  transaction: Database,
  recipeId: string,
  ingredients: RecipeInput['ingredients'],
): Promise<void> {
  try {
    await transaction
      .insertInto('recipeIngredient')
      .values(ingredients.map((ingredient, position) => ({ ...ingredient, recipeId, position })))
      .execute();
  } catch (error) {
    if (isConstraintViolation(error, 'recipe_ingredient_product_id_fkey')) {
      const message = 'An ingredient links to a product that doesn’t exist.';
      throw new HttpError(422, 'unknown_product', message, 'ingredients');
    }
    throw error;
  }
}

async function insertParts(
  transaction: Database,
  recipeId: string,
  { allergens, ingredients, steps }: RecipeParts,
): Promise<void> {
  await insertIngredients(transaction, recipeId, ingredients);
  await transaction
    .insertInto('recipeStep')
    .values(steps.map((step, position) => ({ ...step, recipeId, position })))
    .execute();
  if (allergens.length > 0) {
    await transaction
      .insertInto('recipeAllergen')
      .values(allergens.map(allergen => ({ recipeId, allergen })))
      .execute();
  }
}

/** Returns the new recipe's id. */
export async function createRecipe(
  transaction: Database,
  recipe: RecipeInput & { id?: string },
): Promise<string> {
  const { allergens, ingredients, steps, ...columns } = recipe;
  const { id: recipeId } = await transaction
    .insertInto('recipe')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertParts(transaction, recipeId, { allergens, ingredients, steps });
  return recipeId;
}

/** Replaces the whole recipe. The update locks its row, which serializes concurrent edits. */
export async function updateRecipe(
  transaction: Database,
  recipeId: string,
  recipe: RecipeInput,
): Promise<void> {
  const { allergens, ingredients, steps, ...columns } = recipe;
  await transaction
    .updateTable('recipe')
    .set(columns)
    .where('id', '=', recipeId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('recipe'));
  for (const table of PART_TABLES) {
    await transaction.deleteFrom(table).where('recipeId', '=', recipeId).execute();
  }
  await insertParts(transaction, recipeId, { allergens, ingredients, steps });
}
