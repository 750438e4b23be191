import { dessertRecipes } from './desserts';
import { fishMainRecipes } from './fishMains';
import { meatMainRecipes } from './meatMains';
import { meatFreeMainRecipes } from './meatFreeMains';
import { starterRecipes } from './starters';
import type { DemoRecipe } from './types';

export const demoRecipes: DemoRecipe[] = [
  ...starterRecipes,
  ...fishMainRecipes,
  ...meatMainRecipes,
  ...meatFreeMainRecipes,
  ...dessertRecipes,
];
