import { getImageSet } from '@punnet/domain/media';
import type { Department } from '@punnet/domain/products';
import type { Recipe } from '@punnet/domain/recipes';
import { normalizeSearchText } from '@punnet/domain/search';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import sortBy from 'lodash/sortBy.js';

import { getOrLoadContent } from '../content/contentRevision';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';

/** For a recipe that links to no product. */
const DEFAULT_DEPARTMENT: Department = 'grocery';

export interface RecipeRecord extends Recipe {
  isArchived: boolean;
}

// One statement, so that a concurrent update never pairs old steps with new ingredients.
export async function selectRecipes(
  db: Database,
  filter: Partial<Pick<RecipeRecord, 'id' | 'course' | 'isArchived'>>,
): Promise<RecipeRecord[]> {
  const rows = await db
    .selectFrom('recipe')
    .selectAll()
    .select(builder => [
      jsonArrayFrom(
        builder
          .selectFrom('recipeAllergen')
          .select('allergen')
          .whereRef('recipeId', '=', 'recipe.id')
          .orderBy('allergen'),
      ).as('allergens'),
      jsonArrayFrom(
        builder
          .selectFrom('recipeIngredient as ingredient')
          .leftJoin('product', 'product.id', 'ingredient.productId')
          .select(['ingredient.name', 'qty', 'ingredient.unit', 'productId', 'department'])
          .whereRef('recipeId', '=', 'recipe.id')
          .orderBy('position'),
      ).as('ingredients'),
      jsonArrayFrom(
        builder
          .selectFrom('recipeStep')
          .select(['text', 'ingredientIndexes', 'videoId', 'timerSec', 'timerLabel'])
          .whereRef('recipeId', '=', 'recipe.id')
          .orderBy('position'),
      ).as('steps'),
    ])
    .where(builder => builder.and(filter))
    .execute();

  return rows.map(row => ({
    ...row,
    allergens: row.allergens.map(({ allergen }) => allergen),
    department:
      row.ingredients.find(({ productId }) => productId)?.department ?? DEFAULT_DEPARTMENT,
    image: getImageSet(row.imageKey),
    steps: row.steps.map((step, index) => ({ ...step, order: index + 1 })),
  }));
}

/** By title, whatever the database's collation. */
export function listRecipes(context: ServerContext): Promise<Recipe[]> {
  return getOrLoadContent(context, 'recipes', async () =>
    sortBy(
      await selectRecipes(context.db, { isArchived: false }),
      recipe => normalizeSearchText(recipe.title),
      'id',
    ),
  );
}

export async function getRecipe(context: ServerContext, recipeId: string): Promise<Recipe> {
  const recipe = (await listRecipes(context)).find(({ id }) => id === recipeId);
  if (!recipe) {
    throw createNotFoundError('recipe');
  }
  return recipe;
}
