import { cardRoutes } from '@punnet/domain/card';
import { privacyRoutes } from '@punnet/domain/privacy';
import { receiptRoutes } from '@punnet/domain/receipts';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { postTestReceipt } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let member;
let till;

beforeEach(async () => {
  member = await createTestMember(server);
  till = await createTestTill(server);
});

function postSale(sale) {
  return postTestReceipt(till, member, { reference: 'T1', ...sale });
}

async function getStoredTotals() {
  const receipts = await member.call(receiptRoutes.listReceipts);
  const card = await member.call(cardRoutes.getCard);
  return { receiptCount: receipts.body.items.length, points: card.body.points };
}

function blockCard() {
  return server.db.updateTable('card').set({ status: 'blocked' }).execute();
}

it.each([
  ['a zero total', [{ amountCents: 0 }]],
  ['a negative total', [{ amountCents: -250 }]],
  ['quantities of 0 and 100,000', [{ qty: 0 }, { qty: 100_000 }]],
  ['null fields', [{ code: null, label: null, unit: null, unitCents: null, savedCents: null }]],
  ['1,000 lines', times(1000, () => ({ label: 'É'.repeat(200) }))],
])('stores a receipt with %s', async (_description, lines) => {
  const { status, body } = await postSale({ lines });

  expect(status).toBe(201);
  const receipt = await member.call(receiptRoutes.getReceipt, { params: body });
  expect(receipt.body.lines).toHaveLength(lines.length);
});

it("accepts a till's clock that is five minutes fast", async () => {
  expect((await postSale({ purchasedAt: '2027-01-06T11:05:00+01:00' })).status).toBe(201);
});

describe('a refusal', () => {
  it.each([
    [{ totalCents: 101 }, 422, 'totalCents'],
    [{ cardNumber: '2900000000001' }, 422, 'cardNumber'],
    [{ purchasedAt: '2027-01-06T10:05:01Z' }, 422, 'purchasedAt'],
    [{ purchasedAt: '2027-01-06T10:00:00' }, 400, 'purchasedAt'],
    [{ lines: [{ qty: 100_001 }] }, 400, 'lines.0.qty'],
    [{ lines: [{ label: 'A\u0000' }] }, 400, 'lines.0.label'],
    [{ lines: [] }, 400, 'lines'],
  ])('of %j has status %i, names %s and stores nothing', async (sale, status, field) => {
    expect(await postSale(sale)).toMatchObject({ status, body: { field } });
    expect(await getStoredTotals()).toEqual({ receiptCount: 0, points: 0 });
  });

  it('names a blocked card', async () => {
    await blockCard();

    expect((await postSale()).body).toMatchObject({ code: 'card_blocked', field: 'cardNumber' });
  });

  it("treats a deleted member's card as unknown", async () => {
    await member.call(privacyRoutes.deleteAccount);

    expect((await postSale()).body.code).toBe('unknown_card');
  });
});

describe('a repeat', () => {
  it.each([
    ['a small receipt', 4200, 42],
    ['a receipt that earns a voucher', 54_200, 42],
  ])('counts 50 concurrent copies of %s once', async (_description, amountCents, points) => {
    const responses = await Promise.all(times(50, () => postSale({ lines: [{ amountCents }] })));

    expect(countBy(responses, 'status')).toEqual({ 200: 49, 201: 1 });
    expect(new Set(responses.map(({ body }) => JSON.stringify(body))).size).toBe(1);
    expect(await getStoredTotals()).toEqual({ receiptCount: 1, points });
  });

  it('is recognised after the card has been blocked', async () => {
    const { body } = await postSale();
    await blockCard();

    expect(await postSale()).toMatchObject({ status: 200, body });
  });

  it('is recognised with another UTC offset and explicit defaults', async () => {
    await postSale();

    const repeat = await postSale({
      purchasedAt: '2027-01-06T11:00:00+01:00',
      lines: [{ kind: 'item', label: null }],
    });

    expect(repeat.status).toBe(200);
  });

  it.each([{ lines: [{ label: 'OTHER' }] }, { totalCents: 101 }, { cardNumber: '2900000000001' }])(
    'is a conflict when it differs by %j',
    async difference => {
      await postSale();

      expect((await postSale(difference)).status).toBe(409);
    },
  );

  it("does not include another store's use of the reference", async () => {
    await postSale();
    till = await createTestTill(server);

    expect((await postSale()).status).toBe(201);
  });
});

describe('concurrent receipts', () => {
  it('give each member their own lines and points', async () => {
    const members = await Promise.all(times(6, () => createTestMember(server)));

    const responses = await Promise.all(
      members.map((buyer, index) =>
        postTestReceipt(till, buyer, { lines: [{ amountCents: index * 100 }] }),
      ),
    );

    for (const [index, buyer] of members.entries()) {
      const receipt = await buyer.call(receiptRoutes.getReceipt, { params: responses[index].body });
      expect(receipt.body.lines).toMatchObject([{ amountCents: index * 100 }]);
      expect((await buyer.call(cardRoutes.getCard)).body.points).toBe(index);
    }
  });

  it('all count when they are for one card', async () => {
    await Promise.all(times(6, index => postSale({ reference: `T${index}` })));

    expect(await getStoredTotals()).toEqual({ receiptCount: 6, points: 6 });
  });

  it('conflict when different cards use one reference', async () => {
    const { cardNumber } = await createTestMember(server);

    const responses = await Promise.all([postSale(), postSale({ cardNumber })]);

    expect(countBy(responses, 'status')).toEqual({ 201: 1, 409: 1 });
  });

  it('are not refused together with one for an unknown card', async () => {
    const responses = await Promise.all([
      postSale({ reference: 'T2', cardNumber: '2900000000001' }),
      postSale(),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([422, 201]);
  });
});
