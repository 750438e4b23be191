import { describe, expect, it } from 'vitest';

import {
  formatIngredient,
  formatIngredientAmount,
  listIngredientTotals,
  scaleIngredients,
} from './ingredients';

function createIngredient(name, qty = null, unit = null) {
  return { name, qty, unit, productId: null };
}

describe('scaleIngredients', () => {
  it.each([
    [300, 'g', 3, 1, '100 g'],
    [300, 'g', 3, 7, '700 g'],
    [300, 'g', 3, 3, '300 g'],
    [0.25, 'kg', 6, 1, '41.7 g'],
    [0.8, 'l', 4, 6, '1.2 L'],
    [1, null, 3, 1, '0.3'],
    [0.5, null, 12, 1, '0.1'],
    [null, null, 4, 6, null],
  ])('scales %s %s from %i to %i servings as %s', (qty, unit, baseServings, servings, expected) => {
    const recipe = { servings: baseServings, ingredients: [createIngredient('rice', qty, unit)] };

    expect(scaleIngredients(recipe, servings).map(formatIngredientAmount)).toEqual([expected]);
  });
});

describe('listIngredientTotals', () => {
  it('sums a repeated ingredient before rounding', () => {
    const ingredients = [createIngredient('sugar', 100, 'g'), createIngredient('sugar', 100, 'g')];

    expect(listIngredientTotals({ servings: 3, ingredients }, 1)).toEqual([
      createIngredient('sugar', 66.7, 'g'),
    ]);
  });

  it('lists a repeated ingredient without an amount once', () => {
    const ingredients = [createIngredient('salt'), createIngredient('salt')];

    expect(listIngredientTotals({ servings: 4, ingredients }, 6)).toEqual([
      createIngredient('salt'),
    ]);
  });

  it('does not sum different units', () => {
    const ingredients = [createIngredient('tomatoes', 2), createIngredient('tomatoes', 200, 'g')];

    expect(listIngredientTotals({ servings: 4, ingredients }, 4)).toEqual(ingredients);
  });
});

describe('formatIngredient', () => {
  it.each([
    ['450 g rice', createIngredient('rice', 450, 'g')],
    ['onions × 1', createIngredient('onions', 1)],
    ['salt', createIngredient('salt')],
  ])('writes "%s"', (expected, ingredient) => {
    expect(formatIngredient(ingredient)).toBe(expected);
  });
});
