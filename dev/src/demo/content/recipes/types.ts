import type { RecipeInput } from '@punnet/domain/recipes';

import type { DemoPicture } from '../types';
import type { IngredientName } from './ingredients';

export type DemoIngredient = [name: IngredientName, qty?: number, unit?: string];

interface DemoStep {
  /** Names no amount, since amounts change with the servings. */
  text: string;
  ingredients?: DemoIngredient[];
  timer?: { label: string; minutes: number };
  /** A file name in `dev/videos`. */
  video?: string;
}

export interface DemoRecipe extends Omit<RecipeInput, 'imageKey' | 'ingredients' | 'steps'> {
  picture: DemoPicture;
  mainIngredient: IngredientName;
  steps: DemoStep[];
}
