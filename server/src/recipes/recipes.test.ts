import { randomUUID } from 'node:crypto';

import { recipeRoutes } from '@punnet/domain/recipes';
import { describe, expect, it } from 'vitest';

import { createTestProduct } from '../../test/factories';
import { buildRecipeInput, createTestRecipe } from '../../test/recipeFactories';
import { setUpTestServer } from '../../test/testServer';
import { updateRecipe } from './recipeWrites';

const server = await setUpTestServer();

function fetchRecipe(id) {
  return server.guest.call(recipeRoutes.getRecipe, { params: { id } });
}

function saveRecipe(recipeId, overrides) {
  return server.db
    .transaction()
    .execute(transaction => updateRecipe(transaction, recipeId, buildRecipeInput(overrides)));
}

describe('GET /recipes', () => {
  it.each([
    [{}, ['Éclairs', 'Leek soup']],
    [{ course: 'starter' }, ['Leek soup']],
    [{ q: 'eclair' }, ['Éclairs']],
  ])('lists the matches of %o by title', async (query, expectedTitles) => {
    await createTestRecipe(server, { title: 'Leek soup', course: 'starter' });
    await createTestRecipe(server, { title: 'Éclairs', course: 'dessert' });

    const { body } = await server.guest.call(recipeRoutes.listRecipes, { query });

    expect(body.items.map(recipe => recipe.title)).toEqual(expectedTitles);
  });

  it('refuses an unknown course', async () => {
    const response = await server.guest.call(recipeRoutes.listRecipes, {
      query: { course: 'brunch' },
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'course' } });
  });
});

describe('GET /recipes/:id', () => {
  it('returns the parts of a recipe in the order they were written', async () => {
    const ingredients = [
      { name: 'rice', qty: 0.25, unit: 'kg' },
      { name: 'pepper', qty: null, unit: null },
    ];
    const steps = [
      { text: 'Simmer.', ingredientIndexes: [0], timerSec: 420 },
      { text: 'Season.', ingredientIndexes: [1], timerSec: null },
    ];

    const { body } = await fetchRecipe(await createTestRecipe(server, { ingredients, steps }));

    expect(body).toMatchObject({ ingredients, steps });
    expect(body.steps.map(step => step.order)).toEqual([1, 2]);
  });

  it('takes the department of the first linked ingredient', async () => {
    const prawns = await createTestProduct(server, { department: 'fish' });
    const ingredients = [{ name: 'stock' }, { name: 'prawns', productId: prawns.id }];

    const { body } = await fetchRecipe(await createTestRecipe(server, { ingredients }));

    expect(body.department).toBe('fish');
  });

  it('answers 404 for an unknown id', async () => {
    expect((await fetchRecipe(randomUUID())).status).toBe(404);
  });
});

describe('updateRecipe', () => {
  it('replaces the allergens, ingredients and steps', async () => {
    const recipeId = await createTestRecipe(server, { allergens: ['celery'] });
    const update = {
      title: 'Omelette',
      allergens: ['eggs', 'milk'],
      ingredients: [{ name: 'eggs' }, { name: 'butter' }],
      steps: [{ text: 'Whisk and fry.' }],
    };

    await saveRecipe(recipeId, update);

    expect((await fetchRecipe(recipeId)).body).toMatchObject(update);
  });

  it('keeps one whole version of concurrent edits', async () => {
    const recipeId = await createTestRecipe(server);

    await Promise.all(
      ['A', 'B', 'C'].map(title => saveRecipe(recipeId, { title, steps: [{ text: title }] })),
    );

    const { body } = await fetchRecipe(recipeId);
    expect(body.steps).toMatchObject([{ text: body.title }]);
  });

  it('refuses an unknown product', async () => {
    const recipeId = await createTestRecipe(server);
    const ingredients = [{ name: 'eggs', productId: randomUUID() }];

    await expect(saveRecipe(recipeId, { ingredients })).rejects.toMatchObject({
      statusCode: 422,
      field: 'ingredients',
    });
  });

  it('refuses an unknown recipe', async () => {
    await expect(saveRecipe(randomUUID(), {})).rejects.toMatchObject({ statusCode: 404 });
  });
});
