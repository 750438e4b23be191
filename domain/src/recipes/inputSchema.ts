import uniq from 'lodash/uniq.js';
import { z } from 'zod';

import { createTextSchema, idSchema } from '../api';
import { imageKeySchema, videoKeySchema } from '../media';
import { ALLERGENS, allergenSchema, courseSchema, MAX_SERVINGS, MIN_SERVINGS } from './schemas';

const MAX_INGREDIENT_COUNT = 40;
const MAX_STEP_COUNT = 30;
const MAX_QUANTITY = 100_000;
const MAX_MINUTES = 3 * 24 * 60;
const MAX_TIMER_SECONDS = 24 * 60 * 60;

const ingredientInputSchema = z
  .object({
    name: createTextSchema(80).min(1, 'Name the ingredient.'),
    qty: z.number().positive('Enter an amount above 0.').max(MAX_QUANTITY).nullable().default(null),
    unit: createTextSchema(20).min(1).nullable().default(null),
    productId: idSchema.nullable().default(null),
  })
  .refine(({ qty, unit }) => unit === null || qty !== null, {
    path: ['qty'],
    message: 'Enter an amount, or remove the unit.',
  });

const stepInputSchema = z.object({
  text: createTextSchema(400).min(1, 'Say what to do in this step.'),
  ingredientIndexes: z.array(z.int().min(0)).max(MAX_INGREDIENT_COUNT).overwrite(uniq).default([]),
  videoId: videoKeySchema.nullable().default(null),
  timerSec: z
    .int('Set a timer of up to 24 hours.')
    .min(1)
    .max(MAX_TIMER_SECONDS)
    .nullable()
    .default(null),
  timerLabel: createTextSchema(30).min(1).nullable().default(null),
});

/** A recipe as an editor writes it. Steps are numbered by their index. */
export const recipeInputSchema = z
  .object({
    title: createTextSchema(80).min(1, 'Give the recipe a title.'),
    description: createTextSchema(300).default(''),
    course: courseSchema,
    servings: z
      .int(`Enter from ${MIN_SERVINGS} to ${MAX_SERVINGS} servings.`)
      .min(MIN_SERVINGS)
      .max(MAX_SERVINGS),
    minutes: z.int('Enter the total time in minutes, up to 3 days.').min(1).max(MAX_MINUTES),
    seasonMonths: z.array(z.int().min(1).max(12)).max(12).overwrite(uniq).default([]),
    allergens: z.array(allergenSchema).max(ALLERGENS.length).overwrite(uniq),
    imageKey: imageKeySchema.nullable().default(null),
    /** Hides the recipe from the app. An update without it keeps the stored value. */
    isArchived: z.boolean().optional(),
    ingredients: z
      .array(ingredientInputSchema)
      .min(1, 'Add an ingredient.')
      .max(MAX_INGREDIENT_COUNT),
    steps: z.array(stepInputSchema).min(1, 'Add a step.').max(MAX_STEP_COUNT),
  })
  .superRefine(({ ingredients, steps }, context) => {
    for (const [stepIndex, step] of steps.entries()) {
      if (step.ingredientIndexes.some(index => index >= ingredients.length)) {
        context.addIssue({
          code: 'custom',
          path: ['steps', stepIndex, 'ingredientIndexes'],
          message: 'Choose only ingredients of this recipe.',
        });
      }
    }
  });
export type RecipeInput = z.output<typeof recipeInputSchema>;
