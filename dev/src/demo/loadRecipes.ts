import { readFile } from 'node:fs/promises';

import { type Ingredient, type RecipeInput, recipeInputSchema } from '@punnet/domain/recipes';
import type { ServerContext } from '@punnet/server/platform/context';
import { storeVideo } from '@punnet/server/platform/media/mediaStore';
import { resolveProjectPath } from '@punnet/server/platform/paths';
import { createRecipe } from '@punnet/server/recipes/recipeWrites';
import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';

import { demoRecipes } from './content/recipes';
import { productCodesByIngredient } from './content/recipes/ingredients';
import type { DemoIngredient, DemoRecipe } from './content/recipes/types';
import { getDemoId } from './demoIds';
import { storeDemoPicture } from './demoPictures';

async function storeDemoVideo({ settings }: ServerContext, fileName: string): Promise<string> {
  const content = await readFile(resolveProjectPath('dev/videos', fileName));
  return storeVideo(settings.mediaDirectory, content);
}

function mapIngredient([name, qty, unit]: DemoIngredient): Ingredient {
  const productCode = productCodesByIngredient[name];
  const productId = productCode && getDemoId('product', productCode);
  return { name, qty: qty ?? null, unit: unit ?? null, productId };
}

/** The main ingredient, then the others in order of use, then those added to taste. */
function listIngredients({ steps, mainIngredient }: DemoRecipe): DemoIngredient[] {
  return sortBy(
    steps.flatMap(step => step.ingredients ?? []),
    ([name]) => name !== mainIngredient,
    ([, qty]) => qty === undefined,
  );
}

async function buildRecipeInput(context: ServerContext, recipe: DemoRecipe): Promise<RecipeInput> {
  const ingredients = listIngredients(recipe);
  const steps = await Promise.all(
    recipe.steps.map(async step => ({
      text: step.text,
      ingredientIndexes: step.ingredients?.map(ingredient => ingredients.indexOf(ingredient)),
      videoId: step.video && (await storeDemoVideo(context, step.video)),
      timerSec: step.timer && step.timer.minutes * 60,
      timerLabel: step.timer?.label,
    })),
  );
  return recipeInputSchema.parse({
    ...recipe,
    imageKey: await storeDemoPicture(context, recipe.picture),
    ingredients: ingredients.map(mapIngredient),
    steps,
  });
}

export async function loadDemoRecipes(context: ServerContext): Promise<void> {
  const recipes = await Promise.all(
    demoRecipes.map(async recipe => ({
      ...(await buildRecipeInput(context, recipe)),
      id: getDemoId('recipe', recipe.title),
    })),
  );

  await context.db.transaction().execute(async transaction => {
    const existingRecipes = await transaction.selectFrom('recipe').select('id').execute();
    for (const recipe of differenceBy(recipes, existingRecipes, 'id')) {
      await createRecipe(transaction, recipe);
    }
  });
}
