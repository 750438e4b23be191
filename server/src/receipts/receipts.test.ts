import { MINUTE_MS } from '@punnet/domain/calendar';
import { receiptRoutes } from '@punnet/domain/receipts';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestProduct, createTestTill } from '../../test/factories';
import { postTestReceipt } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';
import { exportReceipts } from './exportReceipts';

const server = await setUpTestServer();
let member;
let till;
let beef;

beforeEach(async () => {
  member = await createTestMember(server);
  till = await createTestTill(server);
  beef = await createTestProduct(server, {
    name: 'Bœuf haché',
    department: 'butcher',
    code: '7102',
    alternateCodes: ['2206104', '3760999'],
    tillLabels: ['STEAK HACHE'],
    shelfLifeDays: 2,
  });
});

async function postLines(lines, sale = {}) {
  return (await postTestReceipt(till, member, { lines, ...sale })).body.id;
}

async function getReceipt(id) {
  return (await member.call(receiptRoutes.getReceipt, { params: { id } })).body;
}

async function listItems(route, query) {
  return (await member.call(route, { query })).body.items;
}

describe('a line', () => {
  it.each([
    { code: '7102' },
    { code: '2206104003024' },
    { code: '2206104004571' },
    { code: '9999', label: 'Steak  haché' },
  ])('%j finds its product', async line => {
    const { lines } = await getReceipt(await postLines([line]));

    expect(lines[0]).toMatchObject({ productId: beef.id, product: { tips: beef.tips } });
  });

  it.each([
    { label: 'STEAK HACHE VEGETAL' },
    { code: '3760999043231' },
    { code: '7102', kind: 'deposit' },
    {},
  ])('%j stays plain', async line => {
    const { lines } = await getReceipt(await postLines([line]));

    expect(lines[0]).toMatchObject({ productId: null, product: null });
  });

  it('finds a product that was entered with a whole scale barcode', async () => {
    const product = await createTestProduct(server, { code: '2206105003023' });

    const { lines } = await getReceipt(await postLines([{ code: '2206105004570' }]));

    expect(lines[0].productId).toBe(product.id);
  });

  it('stays plain when the barcodes of two products start with its item code', async () => {
    await createTestProduct(server, { code: '2000000000015' });
    await createTestProduct(server, { code: '2000000000022' });

    const { lines } = await getReceipt(await postLines([{ code: '2000000000039' }]));

    expect(lines[0].productId).toBeNull();
  });

  it('is linked by a code that is added later, in preference to its label', async () => {
    const id = await postLines([{ code: 'NEW', label: 'STEAK HACHE' }]);

    const product = await createTestProduct(server, { code: 'NEW' });

    expect((await getReceipt(id)).lines[0].productId).toBe(product.id);
  });
});

describe('the list', () => {
  it('pages through receipts of the same instant without gaps or repeats', async () => {
    const ids = await Promise.all(times(31, () => postLines([{}])));

    const first = await member.call(receiptRoutes.listReceipts);
    const second = await member.call(receiptRoutes.listReceipts, {
      query: { cursor: first.body.nextCursor },
    });

    const listedIds = [...first.body.items, ...second.body.items].map(receipt => receipt.id);
    expect(listedIds.sort()).toEqual(ids.sort());
    expect(second.body.nextCursor).toBeUndefined();
  });

  it('sorts a late receipt by its date, and reports it as the latest to arrive', async () => {
    const recentId = await postLines([{}]);
    server.clock.advance(MINUTE_MS);
    const lateId = await postLines([{}], { purchasedAt: '2027-01-02T10:00:00Z' });

    expect(await listItems(receiptRoutes.listReceipts)).toMatchObject([
      { id: recentId },
      { id: lateId },
    ]);
    expect((await member.call(receiptRoutes.getLatestReceipt)).body.receipt.id).toBe(lateId);
  });

  it.each([
    ['boeuf', 1],
    ['cidre', 1],
    ['croix rousse', 2],
    ['lyon boeuf', 1],
    ['%', 0],
  ])('answers the search "%s" with %i receipts', async (q, expectedCount) => {
    await postLines([{ code: '7102' }]);
    await postLines([{ label: 'CIDRE BRUT' }]);

    expect(await listItems(receiptRoutes.listReceipts, { q })).toHaveLength(expectedCount);
  });
});

describe('perishables', () => {
  it("count from the day of purchase in the store's zone, and leave when past it", async () => {
    await postLines([{ code: '7102' }], { purchasedAt: '2027-01-03T22:59:00Z' });
    await postLines([{ code: '7102' }], { purchasedAt: '2027-01-03T23:00:00Z' });

    expect(await listItems(receiptRoutes.listPerishables)).toMatchObject([
      { bestBy: '2027-01-06' },
    ]);
  });

  it('keep the state that the member sets', async () => {
    const params = { id: await postLines([{ code: '7102' }]), productId: beef.id };

    await member.call(receiptRoutes.setUsageState, { params, body: { state: 'frozen' } });

    expect(await listItems(receiptRoutes.listPerishables)).toMatchObject([{ state: 'frozen' }]);
  });

  it('leave out what a later receipt refunds', async () => {
    const id = await postLines([{ code: '7102' }]);

    await postLines([{ code: '7102', amountCents: -100 }]);

    expect(await listItems(receiptRoutes.listPerishables)).toEqual([]);
    expect((await getReceipt(id)).products).toEqual([]);
  });
});

it('lists purchases by their number of receipts, with the last price paid', async () => {
  const { id: productId, code } = await createTestProduct(server);
  await postLines([{ code: '7102' }], { purchasedAt: '2027-01-02T10:00:00Z' });
  await postLines([{ code: '7102', amountCents: 745 }, { code }, { code }, { code }]);

  expect(await listItems(receiptRoutes.listPurchases)).toMatchObject([
    { productId: beef.id, purchaseCount: 2, lastPurchasedOn: '2027-01-06', lastAmountCents: 745 },
    { productId, purchaseCount: 1, lastAmountCents: 300 },
  ]);
});

it("sums spend and savings by department and the store's month", async () => {
  await postLines([{}], { purchasedAt: '2026-12-31T22:59:00Z' });
  await postLines(
    [
      { code: '7102', amountCents: 700, savedCents: 45 },
      { kind: 'discount', amountCents: -200 },
    ],
    { purchasedAt: '2026-12-31T23:00:00Z' },
  );

  expect((await listItems(receiptRoutes.listSpending)).slice(-2)).toMatchObject([
    { month: '2026-12-01', spentCents: 100 },
    {
      month: '2027-01-01',
      spentCents: 500,
      savedCents: 245,
      departments: [
        { department: 'butcher', spentCents: 700, savedCents: 45 },
        { department: null, spentCents: -200, savedCents: 200 },
      ],
    },
  ]);
});

it('renders a long receipt as a PDF of several pages', async () => {
  const id = await postLines(times(60, () => ({ code: '7102' })));

  const { headers, body } = await member.call(receiptRoutes.getReceiptPdf, { params: { id } });

  expect(headers['content-type']).toBe('application/pdf');
  expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});

it("exports the member's own receipts with their lines", async () => {
  await postLines([{ label: 'CIDRE BRUT' }]);
  await postTestReceipt(till, await createTestMember(server));

  expect(await exportReceipts(server.context, member.memberId)).toMatchObject({
    receipts: [{ store: 'Lyon Croix-Rousse', lines: [{ label: 'CIDRE BRUT', amountCents: 100 }] }],
  });
});

describe('another member', () => {
  it.each([
    ['getReceipt', undefined],
    ['getReceiptPdf', undefined],
    ['setUsageState', { state: 'used' }],
  ])('gets 404 from %s', async (routeName, body) => {
    const params = { id: await postLines([{ code: '7102' }]), productId: beef.id };
    const otherMember = await createTestMember(server);

    expect((await otherMember.call(receiptRoutes[routeName], { params, body })).status).toBe(404);
  });

  it.each(['listReceipts', 'listPerishables', 'listPurchases'])(
    'gets nothing from %s',
    async routeName => {
      await postLines([{ code: '7102' }]);
      const otherMember = await createTestMember(server);

      expect((await otherMember.call(receiptRoutes[routeName])).body.items).toEqual([]);
    },
  );
});
