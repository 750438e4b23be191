import { MINUTE_MS } from '@punnet/domain/calendar';
import { gameRoutes } from '@punnet/domain/game';
import { rewardRoutes } from '@punnet/domain/rewards';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, type TestMember } from '../../test/factories';
import { LOSING_ODDS, setUpTestGame } from '../../test/gameFactories';
import { createTestClient } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';
import { closeAccount } from '../privacy/deletion';

const server = await setUpTestServer();
let member: TestMember;

beforeEach(async () => {
  await setUpTestGame(server);
  member = await createTestMember(server);
});

function playGame(player = member, idempotencyKey?: string) {
  const headers = idempotencyKey ? { 'idempotency-key': idempotencyKey } : undefined;
  return player.call(gameRoutes.createSession, { headers });
}

async function getStatus(player = member) {
  return (await player.call(gameRoutes.getStatus)).body;
}

async function countRows(table: 'gameSession' | 'reward') {
  return (await server.db.selectFrom(table).select('id').execute()).length;
}

function createMembers(memberCount: number) {
  return Promise.all(times(memberCount, () => createTestMember(server)));
}

describe('a play', () => {
  it('creates its voucher when it wins', async () => {
    const { status, body } = await playGame();

    expect({ status, result: body.result }).toEqual({ status: 201, result: 'win' });
    expect((await member.call(rewardRoutes.listRewards)).body.items).toMatchObject([
      { id: body.rewardId, title: '€2 voucher', source: 'game', expiresAt: '2027-01-20' },
    ]);
  });

  it('creates no voucher when it loses, whatever the request claims', async () => {
    await setUpTestGame(server, LOSING_ODDS);

    const { body } = await member.call(gameRoutes.createSession, { body: { result: 'win' } });

    expect(body).toMatchObject({ result: 'lose', rewardId: null, game: { playsLeft: 2 } });
    expect(await countRows('reward')).toBe(0);
  });

  it('wins about as often as the odds say', async () => {
    await setUpTestGame(server, { winOneIn: 4 });
    const members = await createMembers(100);

    for (const player of members) {
      await Promise.all(times(3, () => playGame(player)));
    }

    // 300 plays: the mean is 75, and 40 is over five standard deviations.
    expect(Math.abs((await countRows('reward')) - 75)).toBeLessThan(40);
  });

  it.each([
    ['has never been set up', () => server.db.deleteFrom('gameSettings').execute()],
    ['is turned off', () => setUpTestGame(server, { isEnabled: false })],
  ])('is refused when the game %s', async (_description, closeGame) => {
    await closeGame();

    expect(await playGame()).toMatchObject({ status: 409, body: { code: 'game_closed' } });
    expect(await getStatus()).toMatchObject({ terms: null, playsLeft: 3 });
  });

  it('is refused with a blocked card', async () => {
    await server.db.updateTable('card').set({ status: 'blocked' }).execute();

    expect(await playGame()).toMatchObject({ status: 403, body: { code: 'card_blocked' } });
  });
});

describe('the daily limit', () => {
  it('turns 30 concurrent plays into three', async () => {
    const responses = await Promise.all(times(30, () => playGame()));

    expect(countBy(responses, 'status')).toEqual({ 201: 3, 429: 27 });
    expect([await countRows('gameSession'), await countRows('reward')]).toEqual([3, 3]);
  });

  it("ends at midnight in the chain's time zone", async () => {
    await Promise.all(times(3, () => playGame()));

    server.clock.set('2027-01-06T22:59:59Z');
    expect((await playGame()).body.message).toMatch(/^Come back tomorrow/);
    server.clock.set('2027-01-06T23:00:00Z');
    expect((await playGame()).status).toBe(201);
  });

  it('survives deleting the account and joining again', async () => {
    await Promise.all(times(3, () => playGame()));
    await closeAccount(server.db, member.memberId, server.clock.now());

    const rejoinedMember = await createTestMember(server, { email: member.email });

    expect((await playGame(rejoinedMember)).status).toBe(429);
  });
});

describe('an idempotency key', () => {
  it('makes concurrent retries one play', async () => {
    const responses = await Promise.all(times(10, () => playGame(member, 'key')));

    expect(Object.values(countBy(responses, 'body.id'))).toEqual([10]);
    expect([await countRows('gameSession'), await countRows('reward')]).toEqual([1, 1]);
  });

  it('returns the last play of the day again', async () => {
    await Promise.all(times(2, () => playGame()));
    const { body } = await playGame(member, 'key');

    expect(await playGame(member, 'key')).toMatchObject({ status: 201, body });
  });

  it("does not return another member's play", async () => {
    const { body } = await playGame(member, 'key');

    const otherResponse = await playGame(await createTestMember(server), 'key');

    expect(otherResponse.status).toBe(201);
    expect(otherResponse.body.id).not.toBe(body.id);
  });

  it('is refused above 255 characters', async () => {
    expect((await playGame(member, 'k'.repeat(256))).body.code).toBe('invalid_request');
  });
});

describe('the daily budget', () => {
  it('gives the last voucher to one of 30 concurrent members, and uses no other play', async () => {
    await setUpTestGame(server, { dailyBudgetCents: 599 });
    await playGame();
    const members = await createMembers(30);

    const responses = await Promise.all(members.map(player => playGame(player)));

    expect(countBy(responses, 'status')).toEqual({ 201: 1, 409: 29 });
    expect([await countRows('gameSession'), await countRows('reward')]).toEqual([2, 2]);
  });

  it('refuses a losing play too once it is spent', async () => {
    await playGame();
    await setUpTestGame(server, { ...LOSING_ODDS, dailyBudgetCents: 200 });

    expect((await playGame()).body.code).toBe('vouchers_gone');
    expect(await getStatus()).toMatchObject({ playsLeft: 2, hasVouchersLeft: false });
  });

  it('is renewed the next day', async () => {
    await setUpTestGame(server, { dailyBudgetCents: 200 });
    await playGame();

    server.clock.set('2027-01-06T23:00:00Z');

    expect((await playGame()).body.result).toBe('win');
  });

  it('is not disclosed to members', async () => {
    expect((await getStatus()).terms).toEqual({
      winOneIn: 1,
      voucherValueCents: 200,
      voucherValidityDays: 14,
    });
  });
});

describe('a ticket', () => {
  function getBoard(ticket: string) {
    return server.guest.call(gameRoutes.getBoard, { body: { ticket } });
  }

  it('reveals the crates of its play', async () => {
    const { crates, matchingFruit } = (await getBoard((await playGame()).body.ticket)).body;

    expect(crates.filter(fruit => fruit === matchingFruit)).toHaveLength(3);
  });

  it('expires after five minutes', async () => {
    const { ticket } = (await playGame()).body;

    server.clock.advance(5 * MINUTE_MS);

    expect((await getBoard(ticket)).status).toBe(403);
  });

  it('does not reveal another play', async () => {
    const [first, second] = [(await playGame()).body, (await playGame()).body];

    expect((await getBoard(first.ticket.replace(first.id, second.id))).status).toBe(403);
  });

  it('is not a session token', async () => {
    const client = createTestClient(server.http, (await playGame()).body.ticket);

    expect((await client.call(gameRoutes.createSession)).status).toBe(401);
  });
});
