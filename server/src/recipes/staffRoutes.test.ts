import { officeRecipeRoutes as routes, recipeFormSchema } from '@punnet/domain/office';
import { recipeRoutes } from '@punnet/domain/recipes';
import { beforeEach, expect, it } from 'vitest';

import { buildRecipeInput, createTestRecipe } from '../../test/recipeFactories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let editor, params;

async function listTitles(client, route, query = {}) {
  return (await client.call(route, { query })).body.items.map(recipe => recipe.title);
}

function listPublicTitles() {
  return listTitles(server.guest, recipeRoutes.listRecipes);
}

beforeEach(async () => {
  editor = await createTestStaff(server);
  params = { id: await createTestRecipe(server) };
});

it('shows a new recipe in a list that was cached', async () => {
  await listPublicTitles();

  await editor.call(routes.create, { body: buildRecipeInput({ title: 'Gratin' }) });

  expect(await listPublicTitles()).toEqual(['Gratin', 'Leek soup']);
});

it('changes nothing when the form saves an untouched recipe', async () => {
  const { body: recipe } = await editor.call(routes.get, { params });

  const { body } = await editor.call(routes.update, {
    params,
    body: recipeFormSchema.parse(recipe),
  });

  expect(body).toEqual({ ...recipe, version: undefined });
});

it('lists an archived recipe for staff only', async () => {
  await editor.call(routes.update, { params, body: buildRecipeInput({ isArchived: true }) });

  expect(await listPublicTitles()).toEqual([]);
  expect(await listTitles(editor, routes.list)).toEqual(['Leek soup']);
});

it('deletes a recipe', async () => {
  await editor.call(routes.delete, { params });

  expect((await editor.call(routes.get, { params })).status).toBe(404);
});

it.each([{ course: 'dessert' }, { q: 'cherr' }])('filters recipes by %o', async query => {
  await createTestRecipe(server, {
    title: 'Clafoutis',
    course: 'dessert',
    ingredients: [{ name: 'cherries' }],
  });

  expect(await listTitles(editor, routes.list, query)).toEqual(['Clafoutis']);
});
