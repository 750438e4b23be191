import { formatCardNumber } from '@punnet/domain/card';
import { officeChangeRoutes, officeOverviewRoutes, officeStoreRoutes } from '@punnet/domain/office';
import { tillRoutes } from '@punnet/domain/till';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import {
  createTestMember,
  createTestOffer,
  createTestStore,
  createTestTill,
} from '../../test/factories';
import { createTestReward, postTestReceipt, scanTestCard } from '../../test/saleFactories';
import { startServerProcess } from '../../test/serverProcess';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer, TEST_ENVIRONMENT } from '../../test/testServer';
import { replaceCard } from '../card/cards';
import { recordChange } from './changeLog';

const server = await setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
});

function renameStore(store, name) {
  return admin.call(officeStoreRoutes.update, {
    params: { id: store.id },
    body: { ...store, name },
  });
}

async function listChanges(query = {}) {
  return (await admin.call(officeChangeRoutes.list, { query })).body;
}

it('shows a change on another server process within 5 seconds', async () => {
  const store = await createTestStore(server, { name: 'Old name' });
  const { databaseUrl, mediaDirectory } = server.context.settings;
  const otherProcess = await startServerProcess('source', {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDirectory,
  });
  onTestFinished(() => otherProcess.stop());
  async function fetchStoreName() {
    const { items } = await (await fetch(`${otherProcess.url}/stores`)).json();
    return items[0].name;
  }
  expect(await fetchStoreName()).toBe('Old name');
  // The other process deletes the sessions that have expired by the system clock.
  server.clock.set(new Date().toISOString());
  admin = await createTestStaff(server, 'admin');

  await renameStore(store, 'New name');

  await expect.poll(fetchStoreName, { timeout: 5000 }).toBe('New name');
});

describe('a list', () => {
  it('is searched without accents, then sorted and paged', async () => {
    for (const name of ['Marché Zola', 'Halles', 'Marché Écully', 'Marché Bron']) {
      await createTestStore(server, { name });
    }

    const { body } = await admin.call(officeStoreRoutes.list, {
      query: { q: 'marche', sort: 'name', order: 'desc', perPage: 2, page: 2 },
    });

    expect(body).toMatchObject({ total: 3, items: [{ name: 'Marché Bron' }] });
  });

  it.each([{ sort: 'lat' }, { page: 0 }, { perPage: 1e6 }, { q: '\0' }])(
    'refuses %j',
    async query => {
      expect((await admin.call(officeStoreRoutes.list, { query })).status).toBe(400);
    },
  );
});

describe('the change log', () => {
  it('holds who changed what, and when', async () => {
    await renameStore(await createTestStore(server), 'Halles');

    expect((await listChanges()).items).toMatchObject([
      {
        staffEmail: admin.email,
        summary: 'Edited the store “Halles”',
        changedFields: ['name'],
        createdAt: server.clock.now().toISOString(),
      },
    ]);
  });

  it('is searched and paged', async () => {
    const store = await createTestStore(server);
    for (const name of ['Halles 1', 'Bron', 'Halles 2']) {
      await renameStore(store, name);
    }

    expect(await listChanges({ q: 'halles', order: 'desc', perPage: 1 })).toMatchObject({
      items: [{ summary: 'Edited the store “Halles 2”' }],
      hasNextPage: true,
    });
  });

  it('rolls back a write that it cannot record', async () => {
    const store = await createTestStore(server, { name: 'Old name' });
    await sql`alter table staff_change add constraint always_fails check (false)`.execute(
      server.db,
    );
    onTestFinished(() =>
      sql`alter table staff_change drop constraint always_fails`.execute(server.db),
    );

    await renameStore(store, 'New name');

    const { body } = await admin.call(officeStoreRoutes.get, { params: { id: store.id } });
    expect(body.name).toBe('Old name');
  });

  it('finds a change by the formatted number of a card that has since been replaced', async () => {
    const { memberId, cardId, cardNumber } = await createTestMember(server);
    await recordChange(
      server.db,
      { summary: 'Blocked a card', member: { id: memberId } },
      { staffEmail: admin.email, resource: 'members', createdAt: server.clock.now() },
    );
    await replaceCard(server.db, cardId);

    const { items } = await listChanges({ q: formatCardNumber(cardNumber) });

    expect(items).toMatchObject([{ summary: 'Blocked a card', cardNumber }]);
  });

  it('loses the card and the reason, but keeps the entry, when a member is purged', async () => {
    const { memberId, cardNumber } = await createTestMember(server);
    await recordChange(
      server.db,
      { summary: 'Blocked a card', member: { id: memberId, reason: 'Ana lost it' } },
      { staffEmail: admin.email, resource: 'members', createdAt: server.clock.now() },
    );
    expect((await listChanges()).items).toMatchObject([{ cardNumber, reason: 'Ana lost it' }]);

    await server.db.deleteFrom('member').execute();

    expect((await listChanges()).items).toMatchObject([
      { summary: 'Blocked a card', cardNumber: null, reason: null },
    ]);
  });
});

describe('the front page', () => {
  async function getOverview(caller = admin) {
    return (await caller.call(officeOverviewRoutes.get)).body;
  }

  it("splits sales at midnight on Monday in the chain's zone", async () => {
    const member = await createTestMember(server);
    const till = await createTestTill(server);
    await postTestReceipt(till, member, {
      purchasedAt: '2027-01-03T23:59:00+01:00',
      lines: [{ amountCents: 700 }],
    });
    await postTestReceipt(till, member, {
      purchasedAt: '2027-01-04T00:00:00+01:00',
      lines: [{ amountCents: 1250 }],
    });

    expect(await getOverview()).toMatchObject({
      thisWeek: { newMemberCount: 1, receiptCount: 1, salesCents: 1250 },
      lastWeek: { newMemberCount: 0, receiptCount: 1, salesCents: 700 },
    });
  });

  it('takes a refund off sales without counting it as a receipt', async () => {
    const member = await createTestMember(server);
    const till = await createTestTill(server);
    await postTestReceipt(till, member, { lines: [{ amountCents: 700 }] });
    await postTestReceipt(till, member, { lines: [{ amountCents: -200 }] });

    expect((await getOverview()).thisWeek).toMatchObject({ receiptCount: 1, salesCents: 500 });
  });

  it('counts only spent vouchers as a cost', async () => {
    const member = await createTestMember(server);
    const till = await createTestTill(server);
    await createTestReward(server, member, { valueCents: 300 });
    const rewardId = await createTestReward(server, member, { valueCents: 500 });
    const scanId = await scanTestCard(till, member);

    await till.call(tillRoutes.redeemReward, { body: { scanId, rewardId, reference: 'sale-1' } });

    expect((await getOverview()).thisWeek.voucherCostCents).toBe(500);
  });

  it('lists what an empty chain lacks', async () => {
    const codes = (await getOverview()).warnings.map(warning => warning.code);

    expect(codes).toEqual([
      'noStores',
      'noProducts',
      'noContestNextWeek',
      'noDrawNextWeek',
      'noQuizNextWeek',
      'noPostcodes',
    ]);
  });

  it('names the stores without offers next Monday', async () => {
    const { id } = await createTestStore(server, { name: 'Lyon' });
    await createTestStore(server, { name: 'Paris' });
    await createTestOffer(server, { validTo: '2027-01-11', storeIds: [id] });

    expect((await getOverview()).warnings).toContainEqual({
      code: 'noOffersNextMonday',
      storeNames: ['Paris'],
    });
  });

  it('warns only admins of missing till keys', async () => {
    await createTestStore(server);
    const editor = await createTestStaff(server);

    expect((await getOverview(admin)).warnings).toContainEqual({ code: 'noTillKey' });
    expect((await getOverview(editor)).warnings).not.toContainEqual({ code: 'noTillKey' });
  });
});
