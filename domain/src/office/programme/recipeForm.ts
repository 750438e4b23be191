import { z } from 'zod';

import { recipeInputSchema } from '../../recipes';

export interface KeyedRecipe {
  ingredients: { key: number }[];
  steps: { ingredientKeys: number[] }[];
}

/** Skips the key of a removed ingredient that a step still holds. */
export function getNextIngredientKey({ ingredients, steps }: KeyedRecipe): number {
  const ingredientKeys = ingredients.map(ingredient => ingredient.key);
  const stepKeys = steps.flatMap(step => step.ingredientKeys);
  return Math.max(-1, ...ingredientKeys, ...stepKeys) + 1;
}

function resolveIngredientKeys(recipe: KeyedRecipe): object {
  const steps = recipe.steps.map(step => ({
    ...step,
    ingredientIndexes: step.ingredientKeys
      .map(key => recipe.ingredients.findIndex(ingredient => ingredient.key === key))
      .filter(index => index >= 0),
  }));
  return { ...recipe, steps };
}

/** Parses the form's values, whose steps refer to ingredients by key, into the API's input. */
export const recipeFormSchema = z.preprocess(resolveIngredientKeys, recipeInputSchema);
