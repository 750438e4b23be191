import { countBlockedQueries } from '@punnet/server/test/databases';
import { setTimeout as sleep } from 'node:timers/promises';

import { authRoutes } from '@punnet/domain/auth';
import { DEFAULT_CHAIN_SETTINGS } from '@punnet/domain/chain';
import { tillRoutes } from '@punnet/domain/till';
import { systemClock } from '@punnet/server/platform/clock';
import { createContentCache } from '@punnet/server/platform/contentCache';
import { createTestMember, createTestTill } from '@punnet/server/test/factories';
import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { setUpCluster } from './cluster';
import { setUpDatabaseFaults } from './databaseFaults';
import { postJson } from './postJson';

const cluster = await setUpCluster();
const databaseFaults = await setUpDatabaseFaults(cluster.databaseUrl);
const { db } = cluster;

/** The part of a server that the factories use. */
const factoryServer = { context: { db, clock: systemClock, contentCache: createContentCache() } };

function getServer(requestIndex) {
  return cluster.servers[requestIndex % cluster.servers.length];
}

function buildReceipt(reference, { cardNumber }, totalCents) {
  const lines = [{ label: 'APPLES', qty: 1, amountCents: totalCents }];
  return { reference, cardNumber, purchasedAt: new Date().toISOString(), totalCents, lines };
}

async function getHealthStatus({ url }) {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.status ?? 'unreachable';
}

describe('10,000 receipts, with a killed server, database outages and no mail server', () => {
  const RECEIPT_COUNT = 10_000;
  const MEMBER_COUNT = 50;
  const TILL_COUNT = 16;
  const DUPLICATE_INTERVAL = 20;
  const RETRY_DELAY_MS = 20;

  const acknowledgedIdsByReference = new Map();
  const outcomes = new Set();
  let members, receipts, till;

  /** Follows the till manual: repeats the request until it gets a 2xx or a 4xx. */
  async function postUntilAnswered(receipt, serverIndex) {
    const response = await postJson(
      getServer(serverIndex),
      tillRoutes.postReceipt,
      receipt,
      till.key,
    ).catch(() => undefined);
    outcomes.add(response?.status ?? 'unreachable');
    if (response && response.status < 500) {
      acknowledgedIdsByReference.set(receipt.reference, response.body.id);
      return;
    }
    await sleep(RETRY_DELAY_MS);
    await postUntilAnswered(receipt, serverIndex + 1);
  }

  /** The tills share `receiptIterator`. Some receipts go to both servers at once. */
  async function runTill(receiptIterator) {
    for (const [index, receipt] of receiptIterator) {
      const copyCount = index % DUPLICATE_INTERVAL === 0 ? 2 : 1;
      await Promise.all(times(copyCount, offset => postUntilAnswered(receipt, index + offset)));
    }
  }

  async function waitForAcknowledgements(receiptCount) {
    await vi.waitUntil(() => acknowledgedIdsByReference.size > receiptCount, { timeout: 120_000 });
  }

  async function injectFaults() {
    await waitForAcknowledgements(1000);
    await databaseFaults.terminateConnections();
    await waitForAcknowledgements(2500);
    await databaseFaults.runDuringOutage(() => sleep(1000));
    await waitForAcknowledgements(4000);
    await cluster.killAndReplaceServer();
  }

  /** Skips the retry delays, and the expiry of jobs whose worker was interrupted. */
  async function skipJobDelays() {
    await sql`
      update pgboss.job set start_after = now(), started_on = started_on - expire_in
      where state in ('retry', 'active')
    `.execute(db);
  }

  beforeAll(async () => {
    till = await createTestTill(factoryServer);
    members = [];
    while (members.length < MEMBER_COUNT) {
      members.push(await createTestMember(factoryServer));
    }
    receipts = times(RECEIPT_COUNT, index =>
      buildReceipt(`sale-${index}`, members[index % MEMBER_COUNT], 150 + (index % 3001)),
    );

    await cluster.runWithoutMailServer(async () => {
      for (const [index, { email }] of members.entries()) {
        await postJson(getServer(index), authRoutes.requestCode, { email });
      }
      const receiptIterator = receipts.entries();
      await Promise.all([injectFaults(), ...times(TILL_COUNT, () => runTill(receiptIterator))]);
    });
  }, 300_000);

  it('answers tills with a success or a 503, or not at all', () => {
    expect(outcomes).toEqual(new Set([200, 201, 503, 'unreachable']));
  });

  it('holds each acknowledged receipt exactly once', async () => {
    const rows = await db
      .selectFrom('receipt')
      .select(['reference', 'id'])
      .where('storeId', '=', till.storeId)
      .execute();

    expect(rows.length).toBe(RECEIPT_COUNT);
    expect(rows.filter(row => row.id !== acknowledgedIdsByReference.get(row.reference))).toEqual(
      [],
    );
  });

  it('keeps each balance equal to its ledger', async () => {
    const { rows: mismatchedCards } = await sql`
      select number from card
      where points <> (select coalesce(sum(points), 0) from points_entry where card_id = card.id)
    `.execute(db);

    expect(mismatchedCards).toEqual([]);
  });

  it('gives each member the points and vouchers that their spending earns', async () => {
    const { centsPerPoint, pointsPerVoucher } = DEFAULT_CHAIN_SETTINGS;

    for (const { cardNumber } of members) {
      const memberReceipts = receipts.filter(receipt => receipt.cardNumber === cardNumber);
      const earnedPoints = Math.floor(sumBy(memberReceipts, 'totalCents') / centsPerPoint);
      const { rows } = await sql`
        select points, (select count(*) from reward where member_id = card.member_id) as voucher_count
        from card where number = ${cardNumber}
      `.execute(db);

      expect(rows[0]).toEqual({
        points: earnedPoints % pointsPerVoucher,
        voucherCount: Math.floor(earnedPoints / pointsPerVoucher),
      });
    }
  });

  it('sends the queued mail once the mail server is back', async () => {
    await expect
      .poll(async () => {
        await skipJobDelays();
        return new Set(cluster.inbox.listMessages().map(message => message.to));
      })
      .toEqual(new Set(members.map(member => member.email)));
  });

  it('leaves both servers healthy', async () => {
    expect(await Promise.all(cluster.servers.map(getHealthStatus))).toEqual([200, 200]);
  });
});

describe('sign-in across both servers', () => {
  function postToBothServers(route, body) {
    return Promise.all(times(12, index => postJson(getServer(index), route, body)));
  }

  async function requestCode(email) {
    await postJson(getServer(0), authRoutes.requestCode, { email });
    return cluster.inbox.takeSignInCode(email);
  }

  it('issues five codes to an address', async () => {
    const responses = await postToBothServers(authRoutes.requestCode, { email: 'ana@example.com' });

    expect(countBy(responses, 'status')).toEqual({ 202: 5, 429: 7 });
  });

  it('allows five wrong tries of a code', async () => {
    const email = 'ben@example.com';
    const wrongCode = (await requestCode(email)) === '000000' ? '111111' : '000000';

    const responses = await postToBothServers(authRoutes.verifyCode, { email, code: wrongCode });

    expect(countBy(responses, 'body.code')).toEqual({ code_incorrect: 5, code_expired: 7 });
  });

  it('accepts a code once', async () => {
    const email = 'chloe@example.com';
    const body = { email, code: await requestCode(email), firstName: 'Chloé', acceptRules: true };

    const responses = await postToBothServers(authRoutes.verifyCode, body);

    expect(countBy(responses, 'status')).toEqual({ 200: 1, 422: 11 });
  });
});

// Last, because it leaves a server stopped.
describe('SIGTERM', () => {
  it('finishes the request in progress, then exits with code 0', async () => {
    const [server] = cluster.servers;
    const member = await createTestMember(factoryServer);
    const { key } = await createTestTill(factoryServer);
    // The lock on the card holds the request in progress.
    const lock = await db.startTransaction().execute();
    await sql`select from card where id = ${member.cardId} for update`.execute(lock);
    const response = postJson(
      server,
      tillRoutes.postReceipt,
      buildReceipt('last', member, 100),
      key,
    );
    await expect.poll(() => countBlockedQueries(db)).toBe(1);

    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => getHealthStatus(server)).toBe('unreachable');
    await lock.commit().execute();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
