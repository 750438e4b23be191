import { randomUUID } from 'node:crypto';

import { storeRoutes } from '@punnet/domain/stores';
import { beforeEach, expect, it } from 'vitest';

import { createTestOffer, createTestStore } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';
import { insertPostcodes } from './postcodes';

const server = await setUpTestServer();
const ALPHABETICAL_CITIES = ['London', 'Lyon', 'Paris'];
const SAINT_ETIENNE = { country: 'FR', code: '42000', placeName: 'Saint-Étienne' };

beforeEach(async () => {
  await createTestStore(server, { name: 'Camden', city: 'London', lat: 51.54, lng: -0.14 });
  await createTestStore(server, { name: 'Croix-Rousse', city: 'Lyon', lat: 45.77, lng: 4.83 });
  await createTestStore(server, { name: 'Marais', city: 'Paris', lat: 48.86, lng: 2.36 });
  await insertPostcodes(server.db, [
    { ...SAINT_ETIENNE, lat: 45.43, lng: 4.39 },
    { country: 'FR', code: '11310', placeName: 'Saint-Denis', lat: 43.36, lng: 2.22 },
    { country: 'FR', code: '93200', placeName: 'Saint-Denis', lat: 48.94, lng: 2.35 },
    { country: 'GB', code: 'SW1', placeName: 'Westminster', lat: 51.5, lng: -0.12 },
  ]);
});

async function listStores(query) {
  const { body } = await server.guest.call(storeRoutes.listStores, { query });
  return { ...body, cities: body.items.map(store => store.city) };
}

it.each([
  [{ lat: 48.85, lng: 2.35 }, 'Paris'],
  [{ postcode: '42000' }, 'Lyon'],
  [{ postcode: 'SW1A 1AA' }, 'London'],
  [{ q: '42 000' }, 'Lyon'],
  [{ q: '93200 Saint-Denis' }, 'Paris'],
  [{ q: 'sw1a1aa' }, 'London'],
  [{ q: 'Westminster, UK' }, 'London'],
  [{ q: 'st etienne' }, 'Lyon'],
  [{ q: 'Saint-Éti' }, 'Lyon'],
])('answers %j with the store in %s first', async (query, expectedCity) => {
  const { items } = await listStores(query);

  expect(items[0]).toMatchObject({ city: expectedCity, distanceKm: expect.any(Number) });
});

it('reports an unknown postcode, and lists all stores', async () => {
  expect(await listStores({ postcode: '99999' })).toMatchObject({
    cities: ALPHABETICAL_CITIES,
    isUnknownPlace: true,
  });
});

it('returns every town that has the name', async () => {
  const { places } = await listStores({ q: 'Saint-Denis' });

  expect(places.map(place => place.postcode)).toEqual(['93200', '11310']);
});

it('finds a store by its own name', async () => {
  expect(await listStores({ q: 'marais' })).toMatchObject({
    cities: ['Paris'],
    isUnknownPlace: false,
  });
});

it.each(['Atlantis', '%%%', '{"a\\'])('lists all stores for the unknown place %s', async q => {
  expect(await listStores({ q })).toMatchObject({
    cities: ALPHABETICAL_CITIES,
    isUnknownPlace: true,
  });
});

it('updates the position of a place that is inserted again', async () => {
  await insertPostcodes(server.db, [{ ...SAINT_ETIENNE, lat: 45, lng: 4 }]);

  expect((await listStores({ q: '42000' })).places).toMatchObject([{ lat: 45, lng: 4 }]);
});

it('keeps positions out of the log', async () => {
  await listStores({ lat: 48.85123, lng: 2.35123 });

  expect(server.logLines.join('')).toContain('/stores');
  expect(server.logLines.join('')).not.toContain('48.85123');
});

it("tells a guest only the count of a store's offers today", async () => {
  const store = await createTestStore(server);
  const otherStore = await createTestStore(server);
  await createTestOffer(server);
  await createTestOffer(server, { storeIds: [otherStore.id] });
  await createTestOffer(server, { validTo: '2027-01-05' });

  const { body } = await server.guest.call(storeRoutes.countStoreOffers, {
    params: { id: store.id },
  });

  expect(body).toEqual({ count: 1 });
});

it('refuses to count the offers of an unknown store', async () => {
  const response = await server.guest.call(storeRoutes.countStoreOffers, {
    params: { id: randomUUID() },
  });

  expect(response.status).toBe(404);
});

it('reads empty coordinates as no position', async () => {
  expect(await listStores({ lat: '', lng: '' })).toEqual(await listStores({}));
});
