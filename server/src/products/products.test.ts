import { productRoutes } from '@punnet/domain/products';
import { expect, it } from 'vitest';

import { createTestMember, createTestProduct } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

async function listNames(query) {
  const { body } = await server.guest.call(productRoutes.listProducts, { query });
  return body.items.map(product => product.name);
}

function setFavourite(member, { id }, isFavourite) {
  return member.call(productRoutes.setFavourite, { params: { id }, body: { isFavourite } });
}

async function listFavouriteIds(member) {
  return (await member.call(productRoutes.listFavourites)).body.items;
}

it.each([
  [{ q: 'creme' }, ['Crème fraîche']],
  [{ q: 'boeuf' }, ['Bœuf haché']],
  [{ department: 'cheese' }, ['Crème fraîche']],
  [{}, ['Bœuf haché', 'Crème fraîche']],
])('answers the query %o with %o', async (query, expectedNames) => {
  await createTestProduct(server, { name: 'Crème fraîche', department: 'cheese' });
  await createTestProduct(server, { name: 'Bœuf haché', department: 'butcher' });

  expect(await listNames(query)).toEqual(expectedNames);
});

it('serves an archived product by id only', async () => {
  const { id } = await createTestProduct(server, { isArchived: true });

  expect(await listNames({})).toEqual([]);
  expect((await server.guest.call(productRoutes.getProduct, { params: { id } })).status).toBe(200);
});

it('keeps a favourite once, for its member only', async () => {
  const [member, otherMember] = [await createTestMember(server), await createTestMember(server)];
  const product = await createTestProduct(server);

  await Promise.all([setFavourite(member, product, true), setFavourite(member, product, true)]);

  expect(await listFavouriteIds(member)).toEqual([product.id]);
  expect(await listFavouriteIds(otherMember)).toEqual([]);
});

it('removes a favourite', async () => {
  const member = await createTestMember(server);
  const product = await createTestProduct(server);
  await setFavourite(member, product, true);

  await setFavourite(member, product, false);

  expect(await listFavouriteIds(member)).toEqual([]);
});
