import { randomUUID } from 'node:crypto';

import { memberRoutes } from '@punnet/domain/members';
import { offerRoutes } from '@punnet/domain/offers';
import { tillRoutes } from '@punnet/domain/till';
import { countBy, times } from 'lodash';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestMember,
  createTestOffer,
  createTestProduct,
  createTestStore,
  createTestTill,
} from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';
import { insertPostcodes } from '../stores/postcodes';

const server = await setUpTestServer();
const PARIS_POSITION = { lat: 48.86, lng: 2.35 };
let member, lyon, paris;

async function listTitles(query = { storeId: lyon.id }) {
  const { body } = await member.call(offerRoutes.listOffers, { query });
  return body.items.map(offer => offer.title);
}

beforeEach(async () => {
  member = await createTestMember(server);
  lyon = await createTestStore(server);
  paris = await createTestStore(server, PARIS_POSITION);
  await insertPostcodes(server.db, [
    { country: 'FR', code: '75001', placeName: 'Paris', ...PARIS_POSITION },
  ]);
});

describe('the list', () => {
  it('carries the product and the discount', async () => {
    await createTestOffer(server);

    const { body } = await member.call(offerRoutes.listOffers, { query: { storeId: lyon.id } });

    expect(body.items).toMatchObject([
      { priceCents: 279, discountPct: 30, department: 'produce', product: { origin: 'Corsica' } },
    ]);
  });

  it('shows a change that another process made', async () => {
    await createTestOffer(server);
    await listTitles();

    await server.db.updateTable('offer').set({ title: 'Mandarins' }).execute();

    await expect.poll(() => listTitles(), { timeout: 5000 }).toEqual(['Mandarins']);
  });

  it('includes both ends of the validity period', async () => {
    await createTestOffer(server, { title: 'Ended yesterday', validTo: '2027-01-05' });
    await createTestOffer(server, { title: 'Ends today', validTo: '2027-01-06' });
    await createTestOffer(server, { title: 'Starts today', validFrom: '2027-01-06' });
    await createTestOffer(server, { title: 'Starts tomorrow', validFrom: '2027-01-07' });

    expect(await listTitles()).toEqual(['Ends today', 'Starts today']);
  });

  it("leaves out another store's offers", async () => {
    await createTestOffer(server, { title: 'Lyon only', storeIds: [lyon.id] });
    await createTestOffer(server, { title: 'Paris only', storeIds: [paris.id] });

    expect(await listTitles()).toEqual(['Lyon only']);
  });

  it.each([{ department: 'cheese' }, { q: 'creme' }])('filters by %o', async filter => {
    const product = await createTestProduct(server, { department: 'cheese' });
    await createTestOffer(server, { title: 'Crème fraîche', productId: product.id });
    await createTestOffer(server);

    expect(await listTitles({ storeId: lyon.id, ...filter })).toEqual(['Crème fraîche']);
  });

  it.each([
    ['Europe/Paris', '2027-03-28T21:59:59.999Z'],
    ['America/Martinique', '2027-03-29T03:59:59.999Z'],
  ])('turns at midnight on Monday in %s', async (timeZone, lastInstant) => {
    const store = await createTestStore(server, { timeZone });
    await createTestOffer(server, { title: 'Old', validFrom: '2027-03-22', validTo: '2027-03-28' });
    await createTestOffer(server, { title: 'New', validFrom: '2027-03-29', validTo: '2027-04-04' });

    server.clock.set(lastInstant);
    expect(await listTitles({ storeId: store.id })).toEqual(['Old']);
    server.clock.advance(1);
    expect(await listTitles({ storeId: store.id })).toEqual(['New']);
  });
});

describe('the store', () => {
  async function getSelectedStoreId(profile, query = {}) {
    await member.call(memberRoutes.updateAccount, { body: profile });
    return (await member.call(offerRoutes.listOffers, { query })).body.storeId;
  }

  it("is the favourite before the one nearest to the member's postcode", async () => {
    expect(await getSelectedStoreId({ favouriteStoreId: lyon.id, postcode: '75001' })).toBe(
      lyon.id,
    );
  });

  it("is the nearest to the member's postcode without a favourite", async () => {
    expect(await getSelectedStoreId({ postcode: '75001' })).toBe(paris.id);
  });

  it('is the nearest to a position in the query', async () => {
    expect(await getSelectedStoreId({ favouriteStoreId: lyon.id }, PARIS_POSITION)).toBe(paris.id);
  });

  it('is null when nothing identifies one', async () => {
    expect(await getSelectedStoreId({})).toBeNull();
  });

  it.each([
    [{ postcode: '00000' }, 422],
    [{ storeId: randomUUID() }, 404],
    [{ lat: 45 }, 400],
  ])('is refused for the query %o', async (query, expectedStatus) => {
    expect((await member.call(offerRoutes.listOffers, { query })).status).toBe(expectedStatus);
  });
});

it('keeps a position out of the log', async () => {
  await listTitles(PARIS_POSITION);

  expect(server.logLines.join('')).toContain('/offers');
  expect(server.logLines.join('')).not.toContain('48.86');
});

it("gives a till this week's and next week's prices", async () => {
  const till = await createTestTill(server, lyon.id);
  const { id: productId } = await createTestProduct(server, { code: '4450' });
  await createTestOffer(server, { productId });
  await createTestOffer(server, { productId, validFrom: '2027-01-11', validTo: '2027-01-17' });
  await createTestOffer(server, { productId, validFrom: '2027-01-18', validTo: '2027-01-24' });

  expect((await till.call(tillRoutes.listMemberPrices)).body.items).toEqual([
    { code: '4450', priceCents: 279, validFrom: '2027-01-04', validTo: '2027-01-10' },
    { code: '4450', priceCents: 279, validFrom: '2027-01-11', validTo: '2027-01-17' },
  ]);
});

it('stores one of several concurrent offers for the same product, store and day', async () => {
  const { id: productId } = await createTestProduct(server);

  const results = await Promise.allSettled(
    times(6, index => createTestOffer(server, { productId, storeIds: index % 2 ? [lyon.id] : [] })),
  );

  expect(countBy(results, 'status')).toEqual({ fulfilled: 1, rejected: 5 });
});
