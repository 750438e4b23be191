import { z } from 'zod';

import { courseSchema, recipeInputSchema, recipeSchema } from '../../recipes';
import { defineResourceRoutes } from '../resource';

const { ingredients, steps } = recipeSchema.shape;

/** Unlike its index, an ingredient's `key` survives moving and removing rows in the form. */
const officeRecipeSchema = recipeSchema.omit({ image: true }).extend({
  isArchived: z.boolean(),
  ingredients: z.array(ingredients.element.extend({ key: z.int() })),
  steps: z.array(steps.element.extend({ ingredientKeys: z.array(z.int()) })),
});
export type OfficeRecipe = z.infer<typeof officeRecipeSchema>;

export const officeRecipeRoutes = defineResourceRoutes({
  name: 'recipes',
  access: 'editor',
  record: officeRecipeSchema,
  input: recipeInputSchema,
  sortFields: ['title', 'course', 'minutes'],
  filter: z.object({ course: courseSchema.optional() }),
});
