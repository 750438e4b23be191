import { DAY_MS } from '@punnet/domain/calendar';
import { COLLECTION_PERIOD_DAYS, drawRoutes } from '@punnet/domain/draws';
import {
  officeDrawResultRoutes as resultRoutes,
  officeDrawRoutes as routes,
} from '@punnet/domain/office';
import { privacyRoutes } from '@punnet/domain/privacy';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestDraw,
  createTestEntrants,
  insertAnonymousEntries,
  TEST_DRAW,
} from '../../test/drawFactories';
import { createTestProduct, createTestStore } from '../../test/factories';
import { createTestQuiz } from '../../test/quizFactories';
import { createTestStaff } from '../../test/staffFactories';
import { TEST_START_TIME } from '../../test/testClock';
import { setUpTestServer } from '../../test/testServer';
import { runDueDraws } from './drawing';

const UPCOMING_DRAW = { ...TEST_DRAW, opensAt: '2027-01-07T19:00:00.000Z' };

const server = await setUpTestServer();
let editor;

async function buildContest(valueLimitCents = 1000) {
  const houseProductIds = [(await createTestProduct(server)).id];
  return { kind: 'basket' as const, contest: { slotCount: 3, valueLimitCents, houseProductIds } };
}

beforeEach(async () => {
  editor = await createTestStaff(server);
});

describe('terms', () => {
  it('turns an upcoming weekly draw into a basket contest', async () => {
    const params = { id: await createTestDraw(server, UPCOMING_DRAW) };
    const terms = { ...UPCOMING_DRAW, ...(await buildContest()) };

    const { body } = await editor.call(routes.update, { params, body: terms });

    expect(body).toMatchObject(terms);
  });

  it('refuses to rewrite an open draw', async () => {
    const params = { id: await createTestDraw(server) };

    const response = await editor.call(routes.update, {
      params,
      body: { ...TEST_DRAW, prize: 'Spoon' },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'terms_frozen' } });
  });

  it('keeps the seed of an open draw from staff', async () => {
    const { body } = await editor.call(routes.create, { body: TEST_DRAW });

    expect(body).toMatchObject({ status: 'open', seed: null });
  });

  it('refuses a draw that has already closed', async () => {
    const response = await editor.call(routes.create, {
      body: { ...TEST_DRAW, closesAt: TEST_START_TIME },
    });

    expect(response).toMatchObject({ status: 422, body: { field: 'closesAt' } });
  });

  it('refuses a house basket over the value limit', async () => {
    const response = await editor.call(routes.create, {
      body: { ...TEST_DRAW, ...(await buildContest(100)) },
    });

    expect(response).toMatchObject({ status: 422, body: { field: 'contest.houseProductIds' } });
  });
});

describe('deletion', () => {
  it('deletes a draw without entries', async () => {
    await editor.call(routes.delete, { params: { id: await createTestDraw(server) } });

    expect((await editor.call(routes.list)).body.items).toEqual([]);
  });

  it('keeps a draw with entries', async () => {
    const params = { id: await createTestDraw(server) };
    await createTestEntrants(server, params.id, 1);

    expect((await editor.call(routes.delete, { params })).body.code).toBe('draw_has_entries');
  });

  it('keeps a draw with a quiz', async () => {
    const params = { id: (await createTestQuiz(server)).drawId };

    expect((await editor.call(routes.delete, { params })).body.code).toBe('draw_has_quiz');
  });
});

it('finds entries by the start of the ticket code', async () => {
  const drawId = await createTestDraw(server);
  await insertAnonymousEntries(server, drawId, 21);

  const { body } = await editor.call(resultRoutes.listEntries, {
    query: { drawId, q: 't-00000002' },
  });

  expect(body.items.map(entry => entry.ticketCode)).toEqual(['T-000000020', 'T-000000021']);
});

describe('a claimed basket', () => {
  let params, winner, store;

  async function listPendingPrizes() {
    return (await editor.call(resultRoutes.listPendingPrizes)).body.items;
  }

  beforeEach(async () => {
    params = { id: await createTestDraw(server, await buildContest()) };
    store = await createTestStore(server);
    [winner] = await createTestEntrants(server, params.id, 1);
    server.clock.set(TEST_DRAW.closesAt);
    await runDueDraws(server.context);
    await winner.call(drawRoutes.claimPrize, { params, body: { storeId: store.id } });
    editor = await createTestStaff(server);
  });

  it('shows its claim among the winners', async () => {
    const { body } = await editor.call(resultRoutes.listWinners, { params });

    expect(body.items).toMatchObject([
      {
        ticketCode: winner.ticketCode,
        status: 'claimed',
        storeName: store.name,
        collectBy: '2027-02-09',
      },
    ]);
  });

  it.each([resultRoutes.listWinners, resultRoutes.listEntries])(
    'names its member only to an admin in $path',
    async route => {
      const input = { params, query: { drawId: params.id } };
      const admin = await createTestStaff(server, 'admin');

      expect((await admin.call(route, input)).body.items[0].member.email).toBe(winner.email);
      expect((await editor.call(route, input)).body.items[0].member).toBeNull();
    },
  );

  it('has the same record for staff and the public', async () => {
    const { body: expected } = await server.guest.call(drawRoutes.getDrawRecord, { params });

    const response = await editor.call(resultRoutes.getRecord, { params });

    expect(response).toMatchObject({ status: 200, body: expected });
  });

  it('is on the picking list of its store', async () => {
    expect(await listPendingPrizes()).toMatchObject([
      {
        storeId: store.id,
        cardSuffix: winner.cardNumber.slice(-4),
        basket: [{ name: 'Clementines', portionLabel: '1 kg' }],
      },
    ]);
  });

  it('leaves the picking list once collected', async () => {
    await server.db.updateTable('reward').set({ usedAt: server.clock.now() }).execute();

    expect(await listPendingPrizes()).toEqual([]);
  });

  it('leaves the picking list once expired', async () => {
    server.clock.advance((COLLECTION_PERIOD_DAYS + 1) * DAY_MS);
    editor = await createTestStaff(server);

    expect(await listPendingPrizes()).toEqual([]);
  });

  it('leaves the picking list when its winner deletes the account', async () => {
    await winner.call(privacyRoutes.deleteAccount);

    expect(await listPendingPrizes()).toEqual([]);
  });
});
