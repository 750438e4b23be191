import { DAY_MS } from '@punnet/domain/calendar';
import { pointsRoutes } from '@punnet/domain/points';
import { rewardRoutes } from '@punnet/domain/rewards';
import { tillRoutes } from '@punnet/domain/till';
import fc from 'fast-check';
import { sql } from 'kysely';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import uniqueId from 'lodash/uniqueId.js';
import { beforeEach, expect, it } from 'vitest';

import { countBlockedQueries } from '../../test/databases';
import { createTestMember, createTestTill } from '../../test/factories';
import { createTestReward, postTestReceipt, scanTestCard } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';
import { listPointsEntries } from './history';
import { adjustPoints } from './ledger';

const server = await setUpTestServer();
let member;
let till;

beforeEach(async () => {
  member = await createTestMember(server);
  till = await createTestTill(server);
});

function postAmount(amountCents, kind = 'item') {
  return postTestReceipt(till, member, { lines: [{ amountCents, kind }] });
}

async function getHistory(query) {
  return (await member.call(pointsRoutes.listPointsEntries, { query })).body;
}

async function listRewards(query) {
  return (await member.call(rewardRoutes.listRewards, { query })).body.items;
}

async function spendAnyVoucher(reference = uniqueId('sale')) {
  const [voucher] = await listRewards({ status: 'available' });
  if (voucher) {
    const scanId = await scanTestCard(till, member);
    const body = { scanId, rewardId: voucher.id, reference };
    expect((await till.call(tillRoutes.redeemReward, { body })).status).toBeLessThan(500);
  }
}

it('carries cents over to the next receipt', async () => {
  await postAmount(60);

  expect((await postAmount(60)).body.pointsEarned).toBe(1);
});

it('leaves 0 points and 40 cents after buying 1.00 and refunding 0.60', async () => {
  await postAmount(100);
  await postAmount(-60);

  expect(await getHistory()).toMatchObject({ points: 0, carriedCents: 40 });
});

it('changes nothing for a deposit return', async () => {
  await postAmount(-250, 'deposit');

  expect(await getHistory()).toEqual({ points: 0, carriedCents: 0, items: [] });
});

it('turns every 500 points into a voucher that lasts 90 days', async () => {
  await postAmount(104_200);

  const voucher = { title: '€5 voucher', valueCents: 500, expiresAt: '2027-04-06' };
  expect(await listRewards()).toMatchObject([voucher, voucher]);
  expect((await getHistory()).points).toBe(42);
});

it('withdraws the unspent points voucher, and no other reward, on a refund', async () => {
  await postAmount(50_000);
  const otherRewardId = await createTestReward(server, member, { source: 'loyalty' });

  await postAmount(-50_000);

  expect(await listRewards()).toMatchObject([{ id: otherRewardId }]);
  expect(await getHistory()).toMatchObject({
    points: 0,
    items: [
      { kind: 'withdrawal', points: 500 },
      { kind: 'receipt', points: -500 },
      { kind: 'voucher', points: -500 },
      { kind: 'receipt', points: 500 },
    ],
  });
});

it('leaves a debt when the voucher was spent before the refund', async () => {
  await postAmount(50_000);
  await spendAnyVoucher();

  await postAmount(-50_000);

  expect((await getHistory()).points).toBe(-500);
});

it('covers a debt with the voucher that a cancelled sale gives back', async () => {
  await postAmount(50_000);
  await spendAnyVoucher('S');
  await postAmount(-50_000);

  await till.call(tillRoutes.cancelSale, { params: { reference: 'S' } });

  expect(await listRewards()).toEqual([]);
  expect((await getHistory()).points).toBe(0);
});

it('leaves no debt when the voucher expired unspent before the refund', async () => {
  await postAmount(50_000);
  server.clock.advance(100 * DAY_MS);

  await postAmount(-50_000);

  expect((await getHistory()).points).toBe(0);
});

it('does not revive the points of an expired voucher on a small refund', async () => {
  await postAmount(50_000);
  server.clock.advance(100 * DAY_MS);

  await postAmount(-100);

  expect((await getHistory()).points).toBe(0);
});

it('covers refunds in pieces with an expired voucher, up to its cost', async () => {
  await postAmount(50_000);
  server.clock.advance(100 * DAY_MS);

  await postAmount(-100);
  await postAmount(-50_000);

  expect((await getHistory()).points).toBe(-1);
});

it.each([
  { pointsCost: 250, remainingCount: 0, points: -100 },
  { pointsCost: 600, remainingCount: 1, points: 0 },
])(
  'withdraws vouchers at their earlier cost of $pointsCost points',
  async ({ pointsCost, remainingCount, points }) => {
    await Promise.all(
      times(2, () => createTestReward(server, member, { source: 'loyalty', pointsCost })),
    );

    await postAmount(-60_000);

    expect(await listRewards()).toHaveLength(remainingCount);
    expect((await getHistory()).points).toBe(points);
  },
);

it('records an adjustment with its reason, and settles the balance', async () => {
  const adjustment = { cardId: member.cardId, points: 520, reason: 'Forgotten card' };

  await server.db
    .transaction()
    .execute(transaction => adjustPoints(server.context, transaction, adjustment));

  expect(await getHistory()).toMatchObject({
    points: 20,
    items: [{ kind: 'voucher' }, { kind: 'adjustment', points: 520, subject: 'Forgotten card' }],
  });
});

it("pages the member's own history", async () => {
  await postTestReceipt(till, await createTestMember(server));
  await Promise.all(times(31, () => postAmount(100)));

  const secondPage = await getHistory({ cursor: (await getHistory()).nextCursor });

  expect(secondPage.items).toHaveLength(1);
});

it('accepts every receipt that queued for a card during a scan and an update', async () => {
  const receiptCount = 6;
  // A scan's foreign key takes this lock.
  const scan = await server.db.startTransaction().execute();
  await sql`select from card for key share`.execute(scan);
  const update = await server.db.startTransaction().execute();
  await sql`update card set carried_cents = 1`.execute(update);
  const responses = Promise.all(times(receiptCount, () => postAmount(100)));
  await expect.poll(() => countBlockedQueries(server.db), { timeout: 15_000 }).toBe(receiptCount);

  await update.commit().execute();
  const statuses = (await responses).map(response => response.status);
  await scan.commit().execute();

  expect(new Set(statuses)).toEqual(new Set([201]));
});

it('keeps the balance equal to the ledger under concurrent sales, repeats, refunds and redemptions', async () => {
  const saleArbitrary = fc.record({
    goodsCents: fc.integer({ min: -60_000, max: 90_000 }),
    depositCents: fc.integer({ min: -300, max: 300 }),
    copyCount: fc.integer({ min: 1, max: 3 }),
    spendsVoucher: fc.boolean(),
  });
  const batchesArbitrary = fc.array(fc.array(saleArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 4,
  });

  async function runSale({ goodsCents, depositCents, copyCount, spendsVoucher }) {
    const sale = {
      reference: uniqueId('sale'),
      lines: [{ amountCents: goodsCents }, { kind: 'deposit', amountCents: depositCents }],
    };
    await Promise.all([
      ...times(copyCount, () => postTestReceipt(till, member, sale)),
      spendsVoucher && spendAnyVoucher(),
    ]);
  }

  const property = fc.asyncProperty(batchesArbitrary, async batches => {
    member = await createTestMember(server);
    for (const batch of batches) {
      await Promise.all(batch.map(runSale));
    }

    const { points, carriedCents } = await getHistory();
    const vouchers = await listRewards();
    const earnedPoints = points + 500 * vouchers.length;
    expect(sumBy(await listPointsEntries(server.db, member.memberId), 'points')).toBe(points);
    expect(earnedPoints * 100 + carriedCents).toBe(sumBy(batches.flat(), 'goodsCents'));
    expect(carriedCents).toBeLessThan(100);
    expect(points).toBeLessThan(500);
    expect(points >= 0 || vouchers.every(voucher => voucher.status === 'used')).toBe(true);
  });

  await fc.assert(property, { seed: 20270106, numRuns: 30 });
});
