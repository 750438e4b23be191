import { describe, expect, it } from 'vitest';

import { filterRecipes, selectRecipesWithProduct, selectSeasonalRecipes } from './selection';

function createRecipe(title, course, seasonMonths, ingredientNames) {
  const ingredients = ingredientNames.map(name => ({ name, productId: name }));
  return { title, course, seasonMonths, ingredients };
}

function getTitles(selection) {
  return selection.map(recipe => recipe.title);
}

const recipes = [
  createRecipe('Carrot soup', 'starter', [1, 2, 3], ['carrots', 'crème fraîche']),
  createRecipe('Clafoutis', 'dessert', [6], ['cherries', 'eggs']),
  createRecipe('Crème caramel', 'dessert', [], ['eggs', 'milk']),
  createRecipe('Fondue', 'main', [1], ['Comté']),
];

describe('filterRecipes', () => {
  it('ranks a title match above an ingredient match', () => {
    expect(getTitles(filterRecipes(recipes, { q: 'creme' }))).toEqual([
      'Crème caramel',
      'Carrot soup',
    ]);
  });

  it('combines the search with the course', () => {
    expect(getTitles(filterRecipes(recipes, { q: 'creme', course: 'starter' }))).toEqual([
      'Carrot soup',
    ]);
  });
});

describe('selectSeasonalRecipes', () => {
  it('lists short seasons first and year-round recipes last', () => {
    expect(getTitles(selectSeasonalRecipes(recipes, 1))).toEqual([
      'Fondue',
      'Carrot soup',
      'Crème caramel',
    ]);
  });
});

describe('selectRecipesWithProduct', () => {
  it('lists first the recipe whose main ingredient is the product', () => {
    expect(getTitles(selectRecipesWithProduct(recipes, 'eggs'))).toEqual([
      'Crème caramel',
      'Clafoutis',
    ]);
  });
});
