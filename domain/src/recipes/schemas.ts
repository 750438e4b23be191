import { z } from 'zod';

import { idSchema } from '../api';
import { imageSchema } from '../media';
import { departmentSchema } from '../products';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const COURSES = ['starter', 'main', 'dessert'] as const;
export const courseSchema = z.enum(COURSES, 'Choose a course.');
export type Course = z.infer<typeof courseSchema>;

/** The fourteen allergens that food labels in the EU must declare. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soya',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export const allergenSchema = z.enum(ALLERGENS);

const ingredientSchema = z.object({
  /** As written inside a sentence: `paella rice`, `Puy lentils`. */
  name: z.string(),
  /** For the recipe's base servings. Null for an ingredient that is added to taste. */
  qty: z.number().nullable(),
  /** Null for an ingredient that is counted. */
  unit: z.string().nullable(),
  productId: idSchema.nullable(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

const stepSchema = z.object({
  /** Starts at 1. */
  order: z.int(),
  text: z.string(),
  /** Indexes into the recipe's `ingredients`. */
  ingredientIndexes: z.array(z.int()),
  videoId: z.string().nullable(),
  timerSec: z.int().nullable(),
  timerLabel: z.string().nullable(),
});
export type Step = z.infer<typeof stepSchema>;

export const recipeSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  course: courseSchema,
  servings: z.int(),
  minutes: z.int(),
  /** From 1 to 12. Empty for a recipe that suits the whole year. */
  seasonMonths: z.array(z.int()),
  allergens: z.array(allergenSchema),
  /** The department of the first linked ingredient. It gives the picture its tint. */
  department: departmentSchema,
  imageKey: z.string().nullable(),
  image: imageSchema.nullable(),
  ingredients: z.array(ingredientSchema),
  steps: z.array(stepSchema),
});
export type Recipe = z.infer<typeof recipeSchema>;
