import { filterRecipes, recipeRoutes } from '@punnet/domain/recipes';

import { registerChunkRoutes } from '../content/chunkRoutes';
import { getOrLoadContent } from '../content/contentRevision';
import type { Feature } from '../platform/feature';
import { SerializedResponse } from '../platform/http/serializedResponse';
import { getRecipe, listRecipes } from './recipes';

export const recipesFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(recipeRoutes.listRecipes, async ({ query }) => {
      if (query.course || query.q) {
        return { items: filterRecipes(await listRecipes(context), query) };
      }
      return getOrLoadContent(context, 'recipes:response', async () => {
        const items = await listRecipes(context);
        return new SerializedResponse(recipeRoutes.listRecipes, { items });
      });
    });

    registerChunkRoutes(router, context, recipeRoutes, listRecipes);

    router.handle(recipeRoutes.getRecipe, ({ params }) => getRecipe(context, params.id));
  },
};
