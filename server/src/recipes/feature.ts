import { filterRecipes, recipeRoutes } from '@punnet/domain/recipes';

import type { Feature } from '../platform/feature';
import { SerializedResponse } from '../platform/http/router';
import { getRecipe, listRecipes } from './recipes';

export const recipesFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(recipeRoutes.listRecipes, async ({ query }) => {
      const recipes = await listRecipes(context);
      if (query.course || query.q) {
        return { items: filterRecipes(recipes, query) };
      }
      return context.contentCache.getOrLoad('recipes:response', () =>
        Promise.resolve(new SerializedResponse(recipeRoutes.listRecipes, { items: recipes })),
      );
    });

    router.handle(recipeRoutes.getRecipe, ({ params }) => getRecipe(context, params.id));
  },
};
