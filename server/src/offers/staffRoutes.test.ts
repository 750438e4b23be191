import { randomUUID } from 'node:crypto';

import { officeOfferRoutes } from '@punnet/domain/office';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestOffer, createTestProduct, createTestStore } from '../../test/factories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const NEXT_WEEK = { validFrom: '2027-01-11', validTo: '2027-01-17' };

const server = await setUpTestServer();
let editor;

beforeEach(async () => {
  editor = await createTestStaff(server);
});

async function listOffers(query) {
  return (await editor.call(officeOfferRoutes.list, { query })).body.items;
}

async function copyToNextWeek() {
  return (await editor.call(officeOfferRoutes.copyPreviousWeek, { body: { week: '2027-01-11' } }))
    .body;
}

it("lists one week's offers for one store", async () => {
  const store = await createTestStore(server);
  const otherStore = await createTestStore(server);
  await createTestOffer(server, { title: 'This week' });
  await createTestOffer(server, { title: 'All stores', validTo: '2027-01-11' });
  await createTestOffer(server, { ...NEXT_WEEK, title: 'This store', storeIds: [store.id] });
  await createTestOffer(server, { ...NEXT_WEEK, title: 'Other store', storeIds: [otherStore.id] });

  const offers = await listOffers({ week: '2027-01-13', storeId: store.id });

  expect(offers.map(offer => offer.title)).toEqual(['All stores', 'This store']);
});

it.each([
  ['an overlap', {}, 'validFrom'],
  ['an unknown product', { productId: randomUUID() }, 'productId'],
  ['an unknown store', { ...NEXT_WEEK, storeIds: [randomUUID()] }, 'storeIds'],
  ['no saving', { ...NEXT_WEEK, priceCents: 399 }, 'priceCents'],
])('refuses an offer with %s, naming the field', async (_description, overrides, expectedField) => {
  const offer = await createTestOffer(server);

  const response = await editor.call(officeOfferRoutes.create, {
    body: { ...offer, ...overrides },
  });

  expect(response.body.field).toBe(expectedField);
});

describe('copying last week', () => {
  it('keeps the weekdays, prices and stores', async () => {
    const storeIds = [(await createTestStore(server)).id];
    await createTestOffer(server, { validFrom: '2027-01-08', validTo: '2027-01-09', storeIds });

    await copyToNextWeek();

    expect(await listOffers({ week: '2027-01-11' })).toMatchObject([
      { validFrom: '2027-01-15', validTo: '2027-01-16', priceCents: 279, storeIds },
    ]);
  });

  it('copies nothing a second time', async () => {
    await createTestOffer(server);
    await copyToNextWeek();

    expect(await copyToNextWeek()).toEqual({ copiedCount: 0, skippedCount: 1 });
  });

  it('skips an offer that is still running, and an archived product', async () => {
    const archivedProduct = await createTestProduct(server, { isArchived: true });
    await createTestOffer(server, { productId: archivedProduct.id });
    await createTestOffer(server, { validTo: '2027-01-31' });
    await createTestOffer(server);

    expect(await copyToNextWeek()).toEqual({ copiedCount: 1, skippedCount: 2 });
  });
});
