import { z } from 'zod';

import { createCollectionSchema, defineRoute, idParamsSchema, searchTextSchema } from '../api';
import { defineChunkRoutes } from '../chunks';
import { courseSchema, recipeSchema } from './schemas';

export const recipeRoutes = {
  listRecipes: defineRoute({
    method: 'GET',
    path: '/recipes',
    access: 'guest',
    summary: 'List the recipes by title, with their ingredients and steps',
    query: z.object({ course: courseSchema.optional(), q: searchTextSchema.optional() }),
    response: createCollectionSchema(recipeSchema),
  }),
  ...defineChunkRoutes('recipes', recipeSchema),
  getRecipe: defineRoute({
    method: 'GET',
    path: '/recipes/:id',
    access: 'guest',
    summary: 'Get a recipe',
    params: idParamsSchema,
    response: recipeSchema,
  }),
};
