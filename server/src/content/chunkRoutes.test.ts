import { gunzipSync } from 'node:zlib';

import { buildPath } from '@punnet/domain/api';
import { STALE_MANIFEST } from '@punnet/domain/chunks';
import { productRoutes } from '@punnet/domain/products';
import { recipeRoutes } from '@punnet/domain/recipes';
import { expect, it } from 'vitest';

import { createTestProduct } from '../../test/factories';
import { createTestRecipe } from '../../test/recipeFactories';
import { setUpTestServer } from '../../test/testServer';
import { listProducts } from '../products/products';

const server = await setUpTestServer();

async function listChunkHashes(routes) {
  return (await server.guest.call(routes.getManifest)).body.chunkHashes;
}

async function downloadItems(routes) {
  const hashes = await listChunkHashes(routes);
  const responses = await Promise.all(
    hashes.map(hash => server.guest.call(routes.getChunk, { params: { hash } })),
  );
  return responses.flatMap(response => response.body.items);
}

/** Writes as another process would, leaving this server's cache alone. */
function updateRows(table, values) {
  return server.context.db.updateTable(table).set(values).execute();
}

it('serves in chunks what the list route serves', async () => {
  await createTestProduct(server, { name: 'Pears' });
  await createTestProduct(server, { name: 'Apples' });
  const { body } = await server.guest.call(productRoutes.listProducts);

  expect(body.items).toHaveLength(2);
  expect(await downloadItems(productRoutes)).toEqual(body.items);
});

it.each([
  ['gzip, deflate, br', 'gzip', gunzipSync],
  ['gzip;q=0', undefined, bytes => bytes],
])('encodes a chunk for a client that accepts "%s"', async (accepted, expectedEncoding, decode) => {
  await createTestProduct(server, { name: 'Pears' });
  const [hash] = await listChunkHashes(productRoutes);

  const { headers, rawPayload } = await server.http.inject({
    url: buildPath(productRoutes.getChunk, { hash }),
    headers: { 'accept-encoding': accepted },
  });

  expect(headers['content-encoding']).toBe(expectedEncoding);
  expect(JSON.parse(decode(rawPayload)).items).toMatchObject([{ name: 'Pears' }]);
});

it('does not reload unchanged products', async () => {
  await createTestProduct(server);
  const products = await listProducts(server.context);

  server.context.contentCache.clear();

  expect(await listProducts(server.context)).toBe(products);
});

it('keeps the hashes after a write that changes nothing', async () => {
  await createTestProduct(server, { name: 'Pears' });
  const hashes = await listChunkHashes(productRoutes);

  await updateRows('product', { name: 'Pears' });

  expect(await listChunkHashes(productRoutes)).toEqual(hashes);
});

it('refuses the chunk of an earlier manifest', async () => {
  await createTestProduct(server, { name: 'Pears' });
  const [hash] = await listChunkHashes(productRoutes);

  await updateRows('product', { name: 'Apples' });

  const response = await server.guest.call(productRoutes.getChunk, { params: { hash } });
  expect(response).toMatchObject({ status: 404, body: { code: STALE_MANIFEST } });
});

it.each([
  ['recipe', { title: 'Stew' }, { title: 'Stew' }],
  ['recipeAllergen', { allergen: 'eggs' }, { allergens: ['eggs'] }],
  ['recipeIngredient', { name: 'cod' }, { ingredients: [{ name: 'cod' }] }],
  ['recipeStep', { text: 'Stir.' }, { steps: [{ text: 'Stir.' }] }],
  ['product', { department: 'fish' }, { department: 'fish' }],
])('shows a change to %s in the recipes at once', async (table, values, expectedRecipe) => {
  const product = await createTestProduct(server, { department: 'produce' });
  const ingredients = [{ name: 'leeks', productId: product.id }];
  await createTestRecipe(server, { allergens: ['milk'], ingredients });
  await downloadItems(recipeRoutes);

  await updateRows(table, values);

  expect(await downloadItems(recipeRoutes)).toMatchObject([expectedRecipe]);
});
