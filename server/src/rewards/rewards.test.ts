import { MINUTE_MS } from '@punnet/domain/calendar';
import { rewardRoutes } from '@punnet/domain/rewards';
import { tillRoutes } from '@punnet/domain/till';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { createTestReward, scanTestCard } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';

const REFERENCE = 'T03/0142';

const server = await setUpTestServer();
let member;
let till;
let rewardId;
let scanId;

beforeEach(async () => {
  member = await createTestMember(server);
  till = await createTestTill(server);
  rewardId = await createTestReward(server, member, { expiresOn: '2027-01-31' });
  scanId = await scanTestCard(till, member);
});

function redeemReward(overrides = {}, caller = till) {
  return caller.call(tillRoutes.redeemReward, {
    body: { scanId, rewardId, reference: REFERENCE, ...overrides },
  });
}

function cancelSale(reference = REFERENCE, caller = till) {
  return caller.call(tillRoutes.cancelSale, { params: { reference } });
}

async function getRewardStatus() {
  return (await member.call(rewardRoutes.getReward, { params: { id: rewardId } })).body.status;
}

describe('a redemption', () => {
  it('succeeds once when ten sales race', async () => {
    const responses = await Promise.all(
      times(10, index => redeemReward({ reference: `T${index}` })),
    );

    expect(countBy(responses, 'status')).toEqual({ 201: 1, 409: 9 });
    expect(await getRewardStatus()).toBe('used');
  });

  it('is a repeat for concurrent copies of one sale', async () => {
    const responses = await Promise.all(times(10, () => redeemReward()));

    expect(countBy(responses, 'status')).toEqual({ 200: 9, 201: 1 });
  });

  it('is a repeat with an expired scan or a new one', async () => {
    await redeemReward();
    server.clock.advance(31 * MINUTE_MS);

    expect((await redeemReward()).status).toBe(200);
    expect((await redeemReward({ scanId: await scanTestCard(till, member) })).status).toBe(200);
  });

  it('is a conflict for the same reference in another store', async () => {
    await redeemReward();
    const otherTill = await createTestTill(server);

    const response = await redeemReward(
      { scanId: await scanTestCard(otherTill, member) },
      otherTill,
    );

    expect(response.status).toBe(409);
  });

  it.each([
    [29, 201],
    [30, 422],
  ])('%i minutes after the scan gets %i', async (minuteCount, expectedStatus) => {
    server.clock.advance(minuteCount * MINUTE_MS);

    expect((await redeemReward()).status).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-31T23:59:59+01:00', 201],
    ['2027-02-01T00:00:00+01:00', 422],
  ])('at %s of a reward dated 31 January gets %i', async (time, expectedStatus) => {
    server.clock.set(time);

    const response = await redeemReward({ scanId: await scanTestCard(till, member) });

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses another member's scan", async () => {
    scanId = await scanTestCard(till, await createTestMember(server));

    expect((await redeemReward()).body.code).toBe('unknown_reward');
  });

  it("refuses another store's scan", async () => {
    expect((await redeemReward({}, await createTestTill(server))).body.field).toBe('scanId');
  });

  it('refuses a card that was blocked after the scan', async () => {
    await server.db.updateTable('card').set({ status: 'blocked' }).execute();

    expect((await redeemReward()).body.code).toBe('card_blocked');
  });
});

describe('a cancellation', () => {
  it('gives the reward back', async () => {
    await redeemReward();

    await cancelSale();

    expect(await getRewardStatus()).toBe('available');
  });

  it('is final when it arrives before the redemption', async () => {
    await cancelSale();

    expect(await redeemReward()).toMatchObject({ status: 409, body: { code: 'sale_cancelled' } });
  });

  it('wins every race with its redemption', async () => {
    for (const reference of times(10, String)) {
      await Promise.all([redeemReward({ reference }), cancelSale(reference)]);

      expect(await getRewardStatus()).toBe('available');
    }
  });

  it("does not undo a later sale's redemption when repeated", async () => {
    await redeemReward();
    await cancelSale();
    await redeemReward({ reference: 'LATER' });

    await cancelSale();

    expect(await getRewardStatus()).toBe('used');
  });

  it("does not reach another store's sale", async () => {
    await redeemReward();

    await cancelSale(REFERENCE, await createTestTill(server));

    expect(await getRewardStatus()).toBe('used');
  });
});

describe('the list', () => {
  it.each(['available', 'used', 'expired'])('filters by the status %s', async status => {
    await createTestReward(server, member, { expiresOn: '2027-01-05' });
    await createTestReward(server, member, { expiresOn: '2027-01-06' });
    await redeemReward();

    const { body } = await member.call(rewardRoutes.listRewards, { query: { status } });

    expect(body.items).toMatchObject([{ status }]);
  });

  it('pages available rewards with the last to expire at the end', async () => {
    await Promise.all(
      times(30, () => createTestReward(server, member, { expiresOn: '2027-01-20' })),
    );
    const query = { status: 'available' };
    const { nextCursor: cursor } = (await member.call(rewardRoutes.listRewards, { query })).body;

    const { body } = await member.call(rewardRoutes.listRewards, { query: { ...query, cursor } });

    expect(body.items).toMatchObject([{ id: rewardId }]);
  });

  it('hides a reward from another member', async () => {
    const otherMember = await createTestMember(server);

    const detail = await otherMember.call(rewardRoutes.getReward, { params: { id: rewardId } });

    expect(detail.status).toBe(404);
    expect((await otherMember.call(rewardRoutes.listRewards)).body.items).toEqual([]);
  });
});
