import { type OfficeRecipe, officeRecipeRoutes } from '@punnet/domain/office';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import { type RecipeRecord, selectRecipes } from './recipes';
import { createRecipe, updateRecipe } from './recipeWrites';

function addIngredientKeys(recipe: RecipeRecord): OfficeRecipe {
  return {
    ...recipe,
    ingredients: recipe.ingredients.map((ingredient, key) => ({ ...ingredient, key })),
    steps: recipe.steps.map(step => ({ ...step, ingredientKeys: step.ingredientIndexes })),
  };
}

export function registerRecipeStaffRoutes(office: OfficeRouter): void {
  serveResource(office, officeRecipeRoutes, {
    noun: 'recipe',
    getLabel: recipe => recipe.title,
    async list(db, query) {
      const recipes = await selectRecipes(db, { course: query.course });
      return createListPage(recipes.map(addIngredientKeys), query, ({ title, ingredients }) =>
        [title, ...ingredients.map(ingredient => ingredient.name)].join(' '),
      );
    },
    find: async (db, id) => (await selectRecipes(db, { id })).map(addIngredientKeys)[0],
    save: (transaction, recipe, previous) =>
      previous ? updateRecipe(transaction, recipe.id, recipe) : createRecipe(transaction, recipe),
    delete: (transaction, { id }) =>
      transaction.deleteFrom('recipe').where('id', '=', id).execute(),
  });
}
