import { DAY_MS } from '@punnet/domain/calendar';
import { drawRoutes } from '@punnet/domain/draws';
import { rewardRoutes } from '@punnet/domain/rewards';
import { countBy, times } from 'lodash';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { countBlockedQueries } from '../../test/databases';
import {
  createTestDraw,
  createTestEntrants,
  insertAnonymousEntries,
  TEST_DRAW,
} from '../../test/drawFactories';
import { createTestMember, createTestProduct, createTestStore } from '../../test/factories';
import { TEST_START_TIME } from '../../test/testClock';
import { setUpTestServer } from '../../test/testServer';
import { runDueDraws } from './drawing';
import { enterDraw } from './entryWrites';
import { TICKET_BATCH_SIZE } from './record';
import { verifyRecord } from './verifyRecord';

const server = await setUpTestServer();
const { db } = server;
let params, store;

async function fetchRecordLines() {
  const { body } = await server.guest.call(drawRoutes.getDrawRecord, { params });
  return body.toString().trimEnd().split('\n');
}

/** Enters new members, runs the draw, and returns them in rank order. */
async function drawEntrants(entrantCount) {
  const entrants = await createTestEntrants(server, params.id, entrantCount);
  server.clock.set(TEST_DRAW.closesAt);
  await server.scheduler.runDueTasks();
  const { winners, reserves } = await verifyRecord(await fetchRecordLines());
  return [...winners, ...reserves].map(code =>
    entrants.find(entrant => entrant.ticketCode === code),
  );
}

async function advanceDays(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await server.scheduler.runDueTasks();
}

async function blockCard({ cardId }) {
  await db.updateTable('card').set({ status: 'blocked' }).where('id', '=', cardId).execute();
  await server.scheduler.runDueTasks();
}

function fetchOutcomes(members) {
  return Promise.all(
    members.map(
      async member => (await member.call(drawRoutes.getDrawEntry, { params })).body.entry.outcome,
    ),
  );
}

function postClaim(member) {
  return member.call(drawRoutes.claimPrize, { params, body: { storeId: store.id } });
}

beforeEach(async () => {
  store = await createTestStore(server);
  const product = await createTestProduct(server);
  const contest = { slotCount: 8, valueLimitCents: 6000, houseProductIds: [product.id] };
  params = { id: await createTestDraw(server, { kind: 'basket', winnerCount: 2, contest }) };
});

describe('the draw', () => {
  it('publishes no record before it has run', async () => {
    await server.scheduler.runDueTasks();

    expect((await server.guest.call(drawRoutes.getDrawRecord, { params })).status).toBe(409);
  });

  it('has no winner without entries', async () => {
    expect(await drawEntrants(0)).toEqual([]);
  });

  it('lets everyone win when there are fewer entries than prizes', async () => {
    expect(await fetchOutcomes(await drawEntrants(1))).toEqual(['offered']);
  });

  it('runs once when two workers draw together', async () => {
    await createTestEntrants(server, params.id, 5);
    server.clock.set(TEST_DRAW.closesAt);

    await Promise.all([runDueDraws(server.context), runDueDraws(server.context)]);
    await server.waitForJobs();

    expect(countBy(server.inbox.listMessages(), 'subject')).toEqual({
      'You won: Copper pan': 2,
      'The draw has been made: Copper pan': 3,
    });
  });

  it('mails only the winners among members who turned draw notifications off', async () => {
    await createTestEntrants(server, params.id, 5);
    await db.updateTable('member').set({ notifyDraws: false }).execute();

    await advanceDays(5);
    await server.waitForJobs();

    expect(countBy(server.inbox.listMessages(), 'subject')).toEqual({ 'You won: Copper pan': 2 });
  });

  it('gives winners a full 7 days after downtime', async () => {
    const [winner] = await createTestEntrants(server, params.id, 1);
    await advanceDays(30);
    await advanceDays(6);

    expect((await postClaim(winner)).body.outcome).toBe('claimed');
  });

  it('waits for an uncommitted entry and publishes it', async () => {
    const entry = { ...(await createTestMember(server)), drawId: params.id, source: 'manual' };
    const transaction = await db.startTransaction().execute();
    await enterDraw(transaction, entry, server.clock.now());
    server.clock.set(TEST_DRAW.closesAt);

    const drawRun = runDueDraws(server.context);
    await vi.waitUntil(() => countBlockedQueries(db), { timeout: 10_000 });
    await transaction.commit().execute();
    await drawRun;

    expect((await verifyRecord(await fetchRecordLines())).winners).toHaveLength(1);
  });

  it('refuses a later entry from a server whose clock is behind', async () => {
    const entry = { ...(await createTestMember(server)), drawId: params.id, source: 'manual' };
    await drawEntrants(1);

    expect(await enterDraw(db, entry, new Date(TEST_START_TIME))).toBe('notOpen');
  });
});

describe('a prize', () => {
  it('becomes one gift that lists the basket, however often it is claimed', async () => {
    const [winner] = await drawEntrants(1);

    await Promise.all(times(5, () => postClaim(winner)));

    const rewards = await db
      .selectFrom('reward')
      .selectAll()
      .where('source', '=', 'draw')
      .execute();
    expect(rewards).toMatchObject([
      { memberId: winner.memberId, kind: 'gift', contents: ['Clementines, 1 kg'] },
    ]);
  });

  it('cannot be claimed by a reserve', async () => {
    const [, , reserve] = await drawEntrants(3);

    expect((await postClaim(reserve)).body.code).toBe('no_prize');
  });

  it('cannot be claimed at its deadline, even before the scheduled task runs', async () => {
    const [winner] = await drawEntrants(1);
    server.clock.advance(7 * DAY_MS);

    expect((await postClaim(winner)).body.code).toBe('claim_lapsed');
  });

  it('passes to the first reserve when one of two winners never claims', async () => {
    const entrants = await drawEntrants(5);
    await postClaim(entrants[1]);

    await advanceDays(7);

    expect(await fetchOutcomes(entrants)).toEqual(['lapsed', 'claimed', 'offered', 'lost', 'lost']);
  });

  it('is announced by mail to the lapsed winner and to the reserve, who has 7 days', async () => {
    const [winner, , reserve] = await drawEntrants(3);

    await advanceDays(7);

    expect((await server.inbox.takeMessage(winner.email, /lapsed/)).text).toContain(
      'claimed in time',
    );
    expect((await server.inbox.takeMessage(reserve.email, /You won/)).text).toContain(
      'Sunday 24 January, 20:00',
    );
  });

  it('passes on when its winner is blocked', async () => {
    const entrants = await drawEntrants(3);

    await blockCard(entrants[0]);

    expect(await fetchOutcomes(entrants)).toEqual(['forfeited', 'offered', 'offered']);
  });

  it('is reported as lapsed to a winner who was blocked before the draw', async () => {
    const [winner] = await createTestEntrants(server, params.id, 1);
    await blockCard(winner);

    await advanceDays(7);
    await server.waitForJobs();

    expect(await fetchOutcomes([winner])).toEqual(['forfeited']);
    expect(server.inbox.listMessages()).toMatchObject([
      { subject: expect.stringContaining('Your prize has lapsed') },
    ]);
  });

  it('names the chosen store on its reward', async () => {
    const [winner] = await drawEntrants(1);

    await postClaim(winner);

    const { body } = await winner.call(rewardRoutes.listRewards);
    expect(body.items).toMatchObject([{ storeName: store.name }]);
  });

  it('expires when it is not collected in 30 days', async () => {
    const [winner] = await drawEntrants(1);
    await postClaim(winner);

    await advanceDays(31);

    expect(await fetchOutcomes([winner])).toEqual(['expired']);
  });

  it('is withdrawn and passes on when its winner is blocked before collecting', async () => {
    const entrants = await drawEntrants(3);
    await postClaim(entrants[0]);

    await blockCard(entrants[0]);

    expect(await fetchOutcomes(entrants)).toEqual(['forfeited', 'offered', 'offered']);
    expect(
      await db.selectFrom('reward').select('id').where('source', '=', 'draw').execute(),
    ).toEqual([]);
  });

  it('stays collected when its winner is blocked later', async () => {
    const entrants = await drawEntrants(3);
    await postClaim(entrants[0]);
    await db.updateTable('reward').set({ usedAt: server.clock.now() }).execute();

    await blockCard(entrants[0]);

    expect(await fetchOutcomes(entrants)).toEqual(['collected', 'offered', 'lost']);
  });

  it('passes over a winner and a reserve who have deleted their accounts', async () => {
    const [deletedWinner, otherWinner, deletedReserve, ...reserves] = await drawEntrants(5);
    await db
      .updateTable('member')
      .set({ deletionRequestedAt: server.clock.now() })
      .where('id', 'in', [deletedWinner.memberId, deletedReserve.memberId])
      .execute();

    await server.scheduler.runDueTasks();

    expect(await fetchOutcomes([otherWinner, ...reserves])).toEqual(['offered', 'offered', 'lost']);
  });
});

describe('the record', () => {
  it.each([2 * TICKET_BATCH_SIZE, 2 * TICKET_BATCH_SIZE + 1])(
    'verifies with %i entries',
    async entryCount => {
      await insertAnonymousEntries(server, params.id, entryCount);
      await advanceDays(5);

      expect(await verifyRecord(await fetchRecordLines())).toMatchObject({ entryCount });
    },
  );

  it('is unchanged by a purge, which leaves the entry anonymous', async () => {
    const [winner] = await drawEntrants(1);
    await postClaim(winner);
    const expectedLines = await fetchRecordLines();

    await db.deleteFrom('member').execute();

    expect(await fetchRecordLines()).toEqual(expectedLines);
    expect(await db.selectFrom('drawEntry').selectAll().execute()).toMatchObject([
      { memberId: null, participantId: null, basket: null },
    ]);
  });

  it.each([
    ['seedHash', () => '0'.repeat(64)],
    ['entryCount', count => count + 1],
    ['winners', codes => codes.toReversed()],
    ['reserves', codes => codes.slice(1)],
  ])('fails with altered %s', async (field, alterValue) => {
    await drawEntrants(4);
    const [headerLine, ...ticketCodes] = await fetchRecordLines();
    const header = JSON.parse(headerLine);
    const alteredLine = JSON.stringify({ ...header, [field]: alterValue(header[field]) });

    await expect(verifyRecord([alteredLine, ...ticketCodes])).rejects.toThrow(field);
  });

  it('fails with a repeated ticket', async () => {
    await drawEntrants(2);
    const lines = await fetchRecordLines();

    await expect(verifyRecord([...lines, lines.at(-1)])).rejects.toThrow('repeated');
  });
});
