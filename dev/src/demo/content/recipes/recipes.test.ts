import { COURSES } from '@punnet/domain/recipes';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import { describe, expect, it } from 'vitest';

import { demoProducts } from '../products';
import { demoRecipes } from '.';
import { productCodesByIngredient } from './ingredients';

const ingredientsByAllergen = {
  gluten: ['plain flour', 'pasta', 'baguettes', 'soy sauce'],
  milk: ['milk', 'butter', 'crème fraîche', 'Comté', 'mozzarella', 'Parmesan', 'Reblochon'],
  eggs: ['eggs'],
  fish: ['salmon', 'fish stock'],
  crustaceans: ['king prawns'],
  molluscs: ['mussels', 'scallops'],
  celery: ['vegetable stock', 'chicken stock', 'fish stock'],
  mustard: ['Dijon mustard', 'mild curry powder'],
  soya: ['soy sauce', 'dark chocolate'],
};

function hasAnyIngredient(recipe, names) {
  return recipe.steps.some(step => step.ingredients?.some(([name]) => names.includes(name)));
}

describe('demoRecipes', () => {
  it.each(COURSES)('has at least 6 recipes of the %s course', course => {
    expect(demoRecipes.filter(recipe => recipe.course === course).length).toBeGreaterThanOrEqual(6);
  });

  it('has a seasonal recipe for every month', () => {
    const months = demoRecipes.flatMap(recipe => recipe.seasonMonths);

    expect(difference(range(1, 13), months)).toEqual([]);
  });

  it('links ingredients only to demo products', () => {
    const linkedCodes = Object.values(productCodesByIngredient).filter(Boolean);
    const productCodes = demoProducts.map(product => product.code);

    expect(difference(linkedCodes, productCodes)).toEqual([]);
  });

  it.each(Object.entries(ingredientsByAllergen))(
    'declares %s wherever it is used',
    (allergen, names) => {
      const undeclared = demoRecipes.filter(
        recipe => hasAnyIngredient(recipe, names) && !recipe.allergens.includes(allergen),
      );

      expect(undeclared).toEqual([]);
    },
  );
});
