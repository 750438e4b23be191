import sortBy from 'lodash/sortBy.js';

import { isInSeason } from '../products';
import { createSearchMatcher, memoizeSearchText } from '../search';
import type { Course, Recipe } from './schemas';

interface RecipeFilter {
  course?: Course;
  q?: string;
}

const getSearchTitle = memoizeSearchText((recipe: Recipe) => recipe.title);
const getSearchText = memoizeSearchText(({ title, ingredients }: Recipe) =>
  [title, ...ingredients.map(({ name }) => name)].join(' '),
);

/** Searches titles and ingredients. Recipes that match by title come first. */
export function filterRecipes(recipes: readonly Recipe[], { course, q }: RecipeFilter): Recipe[] {
  const courseRecipes = recipes.filter(recipe => !course || recipe.course === course);
  if (!q) {
    return courseRecipes;
  }
  const matchesQuery = createSearchMatcher(q);
  const matches = courseRecipes.filter(recipe => matchesQuery(getSearchText(recipe)));
  return sortBy(matches, recipe => !matchesQuery(getSearchTitle(recipe)));
}

/** The recipes in season, shortest season first, then those that suit the whole year. */
export function selectSeasonalRecipes(recipes: readonly Recipe[], month: number): Recipe[] {
  const inSeason = recipes.filter(recipe => isInSeason(recipe, month));
  const yearRound = recipes.filter(recipe => recipe.seasonMonths.length === 0);
  return [...sortBy(inSeason, recipe => recipe.seasonMonths.length), ...yearRound];
}

/** The recipes that use a product. Those that list it earliest, as a main ingredient, come first. */
export function selectRecipesWithProduct(recipes: readonly Recipe[], productId: string): Recipe[] {
  function findProductIndex(recipe: Recipe): number {
    return recipe.ingredients.findIndex(ingredient => ingredient.productId === productId);
  }
  return sortBy(
    recipes.filter(recipe => findProductIndex(recipe) >= 0),
    findProductIndex,
  );
}
