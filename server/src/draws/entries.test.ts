import { randomUUID } from 'node:crypto';

import { drawRoutes } from '@punnet/domain/draws';
import { countBy, times } from 'lodash';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDraw, TEST_DRAW } from '../../test/drawFactories';
import { createTestMember, createTestProduct } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';
import { updateDraw } from './drawWrites';
import { enterDraw } from './entryWrites';

const server = await setUpTestServer();
const TOMORROW = '2027-01-07T10:00:00.000Z';
let member, params;

const postEntry = body => member.call(drawRoutes.enterDraw, { params, body });
const fetchDraw = async () => (await server.guest.call(drawRoutes.getDraw, { params })).body;
const fetchEntry = async () => (await member.call(drawRoutes.getDrawEntry, { params })).body.entry;

beforeEach(async () => {
  member = await createTestMember(server);
  params = { id: await createTestDraw(server) };
});

describe('entering', () => {
  it.each([undefined, {}])('gives a ticket for the body %j', async body => {
    const response = await postEntry(body);

    expect(response.status).toBe(201);
    expect(response.body.ticketCode).toMatch(/^W-\w{4}-\w{4}$/);
  });

  it('accepts one of 50 concurrent entries from one member', async () => {
    const responses = await Promise.all(times(50, () => postEntry()));

    expect(countBy(responses, 'status')).toEqual({ 201: 1, 409: 49 });
    expect((await fetchDraw()).entryCount).toBe(1);
  });

  it.each([
    ['2027-01-03T18:59:59.999Z', 'This draw isn’t open yet.'],
    [TEST_DRAW.closesAt, 'This draw has closed.'],
  ])('is refused at %s', async (timestamp, message) => {
    server.clock.set(timestamp);

    expect((await postEntry()).body).toEqual({ code: 'draw_not_open', message });
  });

  it('answers 409 to a repeat after the draw has closed', async () => {
    await postEntry();
    server.clock.set(TEST_DRAW.closesAt);

    expect(await postEntry()).toMatchObject({ status: 409, body: { code: 'already_entered' } });
  });

  it('answers 404 for an unknown draw', async () => {
    params = { id: randomUUID() };

    expect((await postEntry()).status).toBe(404);
  });

  it('is refused with a blocked card', async () => {
    await server.db.updateTable('card').set({ status: 'blocked' }).execute();

    expect((await postEntry()).status).toBe(403);
  });

  it('refuses a basket in a weekly draw', async () => {
    expect((await postEntry({ productIds: [randomUUID()] })).body.code).toBe('basket_not_allowed');
  });

  it('hides the entry from another member', async () => {
    await postEntry();
    member = await createTestMember(server);

    expect(await fetchEntry()).toBeNull();
    expect((await member.call(drawRoutes.listDrawEntries)).body.items).toEqual([]);
  });

  it('gives someone who rejoins their first ticket and no second one', async () => {
    const { ticketCode } = (await postEntry()).body;
    await server.db
      .updateTable('member')
      .set({ deletionRequestedAt: server.clock.now() })
      .execute();
    member = await createTestMember(server, { email: member.email });

    expect((await postEntry()).status).toBe(409);
    expect(await fetchEntry()).toMatchObject({ ticketCode });
  });

  it("reports a repeat without aborting the caller's transaction", async () => {
    const entry = { ...member, drawId: params.id, source: 'quiz' };

    const results = await server.db
      .transaction()
      .execute(async transaction => [
        await enterDraw(transaction, entry, server.clock.now()),
        await enterDraw(transaction, entry, server.clock.now()),
      ]);

    expect(results).toEqual(['entered', 'alreadyEntered']);
    expect(await fetchEntry()).toMatchObject({ source: 'quiz' });
  });
});

describe('a basket', () => {
  let productIdsByName;

  const buildBody = (...names) => ({ productIds: names.map(name => productIdsByName[name]) });
  const putBasket = body => member.call(drawRoutes.saveBasket, { params, body });

  beforeEach(async () => {
    productIdsByName = { Unknown: randomUUID() };
    for (const [name, portionValueCents] of Object.entries({
      Leek: 100,
      Pear: 200,
      Brie: 300,
      Crab: 900,
    })) {
      productIdsByName[name] = (await createTestProduct(server, { name, portionValueCents })).id;
    }
    const contest = {
      slotCount: 2,
      valueLimitCents: 1000,
      houseProductIds: [productIdsByName.Pear],
    };
    params = { id: await createTestDraw(server, { kind: 'basket', contest }) };
  });

  it('defaults to the house basket', async () => {
    expect((await postEntry()).body).toMatchObject({
      isHouseBasket: true,
      basket: [{ name: 'Pear' }],
    });
  });

  it('may reach both limits, and keeps its order', async () => {
    const { body } = await postEntry(buildBody('Crab', 'Leek'));

    expect(body.basket.map(item => item.name)).toEqual(['Crab', 'Leek']);
  });

  it.each([
    [['Leek', 'Pear', 'Brie'], 'basket_over_limit'],
    [['Crab', 'Pear'], 'basket_over_limit'],
    [['Unknown'], 'unknown_product'],
    [['Leek', 'Leek'], 'invalid_request'],
    [[], 'invalid_request'],
  ])('of %j is refused with %s', async (names, expectedCode) => {
    expect((await postEntry(buildBody(...names))).body.code).toBe(expectedCode);
    expect(await fetchEntry()).toBeNull();
  });

  it('keeps its saved portions and values when the product changes', async () => {
    await postEntry(buildBody('Leek'));

    await server.db
      .updateTable('product')
      .set({ portionLabel: '2 kg', portionValueCents: 5 })
      .execute();

    expect((await fetchEntry()).basket).toMatchObject([
      { portionLabel: '1 kg', portionValueCents: 100 },
    ]);
  });

  it('can be replaced under the same ticket', async () => {
    const { ticketCode } = (await postEntry()).body;

    const { body } = await putBasket(buildBody('Brie'));

    expect(body).toMatchObject({ ticketCode, isHouseBasket: false, basket: [{ name: 'Brie' }] });
  });

  it('cannot be replaced after closing', async () => {
    await postEntry();
    server.clock.set(TEST_DRAW.closesAt);

    expect((await putBasket(buildBody('Brie'))).body.code).toBe('draw_not_open');
  });

  it('cannot be saved by a member who has not entered', async () => {
    expect((await putBasket(buildBody('Brie'))).status).toBe(404);
  });
});

describe('the terms', () => {
  const changedTerms = { ...TEST_DRAW, opensAt: '2027-01-08T10:00:00.000Z', prize: 'Knife set' };

  beforeEach(async () => {
    params = { id: await createTestDraw(server, { opensAt: TOMORROW }) };
  });

  it('can change before opening', async () => {
    await updateDraw(server.db, params.id, changedTerms, server.clock.now());

    expect((await fetchDraw()).prize).toBe('Knife set');
  });

  it('cannot change from the moment of opening', async () => {
    await expect(
      updateDraw(server.db, params.id, changedTerms, new Date(TOMORROW)),
    ).rejects.toMatchObject({ code: 'terms_frozen' });
  });

  it('are frozen against direct SQL too', async () => {
    server.clock.set(TOMORROW);
    await server.scheduler.runDueTasks();

    const update = server.db.updateTable('draw').set({ seed: 'other' }).where('id', '=', params.id);

    await expect(update.execute()).rejects.toThrow('terms cannot change');
  });

  it('include the seed hash, and not the seed, from opening', async () => {
    expect(await fetchDraw()).toMatchObject({ seedHash: null, seed: null });

    server.clock.set(TOMORROW);

    expect(await fetchDraw()).toMatchObject({
      seedHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      seed: null,
    });
  });
});

describe('the list', () => {
  it('pages through draws that close at the same time', async () => {
    await Promise.all(times(24, () => createTestDraw(server)));

    const firstPage = (await server.guest.call(drawRoutes.listDraws)).body;
    const query = { cursor: firstPage.nextCursor };
    const lastPage = (await server.guest.call(drawRoutes.listDraws, { query })).body;

    expect(new Set([...firstPage.items, ...lastPage.items].map(draw => draw.id)).size).toBe(25);
    expect(lastPage.nextCursor).toBeUndefined();
  });

  it.each(['nonsense', '5d1c3c0e-6f0b-4a53-9d56-0a7b1f8e2c44'])(
    'refuses the cursor %s',
    async cursor => {
      expect((await server.guest.call(drawRoutes.listDraws, { query: { cursor } })).status).toBe(
        400,
      );
    },
  );
});
