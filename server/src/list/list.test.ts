import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import { DAY_MS, SECOND_MS } from '@punnet/domain/calendar';
import { listRoutes, MAX_SYNCED_ITEMS } from '@punnet/domain/list';
import { beforeEach, expect, it } from 'vitest';

import { createTestMember } from '../../test/factories';
import { TEST_START_TIME } from '../../test/testClock';
import { setUpTestServer } from '../../test/testServer';
import { listFeature } from './feature';
import { listAllItems, MAX_TOMBSTONE_COUNT } from './listItems';

const server = await setUpTestServer();
const milk = createItem('Milk');
let member;

beforeEach(async () => {
  member = await createTestMember(server);
});

function getTimestamp(offsetMs) {
  return new Date(Date.parse(TEST_START_TIME) + offsetMs).toISOString();
}

function createItem(text) {
  return { id: randomUUID(), text, checked: false, updatedAt: TEST_START_TIME };
}

function editItem(item, edit) {
  return { ...item, updatedAt: getTimestamp(SECOND_MS), ...edit };
}

function putList(items, client = member) {
  return client.call(listRoutes.syncList, { body: { items } });
}

async function syncItems(items, client) {
  const { status, body } = await putList(items, client);
  expect(status).toBe(200);
  return body.items;
}

it("accepts an item with only the data model's fields", async () => {
  const item = { ...milk, qty: '1 l', recipeId: randomUUID() };

  expect(await syncItems([{ ...item, memberId: member.memberId }])).toEqual([
    { ...item, productId: null, deleted: false },
  ]);
});

it('keeps the items that a request leaves out', async () => {
  await syncItems([milk]);

  expect(await syncItems([])).toMatchObject([milk]);
});

it('keeps the product link when a client omits it', async () => {
  const productId = randomUUID();
  await syncItems([{ ...milk, productId }]);

  expect(await syncItems([editItem(milk, { checked: true })])).toMatchObject([
    { productId, checked: true },
  ]);
});

it('compares timestamps as instants, whatever their offset', async () => {
  await syncItems([milk]);

  const olderEdit = { ...milk, checked: true, updatedAt: '2027-01-06T10:30:00+01:00' };

  expect(await syncItems([olderEdit])).toMatchObject([milk]);
});

it('keeps the newest of two versions in one request', async () => {
  const edited = editItem(milk, { id: milk.id.toUpperCase(), text: 'Oat milk' });

  expect(await syncItems([edited, milk])).toMatchObject([{ id: milk.id, text: 'Oat milk' }]);
});

it('keeps the newest of concurrent requests', async () => {
  const edits = [8, 7, 6, 5, 4, 3, 2, 1].map(offsetMs =>
    editItem(milk, { updatedAt: getTimestamp(offsetMs) }),
  );

  await Promise.all(edits.map(edit => syncItems([edit])));

  expect(await syncItems([])).toMatchObject([edits[0]]);
});

it("answers another phone's older copy of a deleted item with its tombstone", async () => {
  await syncItems([editItem(milk, { deleted: true })]);
  server.clock.advance(300 * DAY_MS);

  expect(await syncItems([milk])).toMatchObject([{ id: milk.id, deleted: true }]);
  expect(await syncItems([])).toEqual([]);
});

it('dates an edit from the future at its arrival', async () => {
  const items = await syncItems([{ ...milk, updatedAt: getTimestamp(DAY_MS) }]);

  expect(items).toMatchObject([{ updatedAt: TEST_START_TIME }]);
});

it.each([SECOND_MS, 2 * DAY_MS])(
  'ignores the retry of an edit from the future after %i ms',
  async delayMs => {
    const futureItem = { ...milk, updatedAt: getTimestamp(DAY_MS) };
    await syncItems([futureItem]);
    const expectedItems = await syncItems([editItem(milk, { checked: true })]);
    server.clock.advance(delayMs);

    expect(await syncItems([futureItem])).toEqual(expectedItems);
  },
);

it('ignores the retry of an earlier edit from the future', async () => {
  const firstEdit = { ...milk, updatedAt: getTimestamp(DAY_MS) };
  await syncItems([firstEdit]);
  await syncItems([{ ...milk, deleted: true, updatedAt: getTimestamp(DAY_MS + SECOND_MS) }]);
  server.clock.advance(2 * DAY_MS);

  expect(await syncItems([firstEdit])).toMatchObject([{ deleted: true }]);
});

it('keeps a deletion from the future that overtook an earlier edit', async () => {
  await syncItems([{ ...milk, deleted: true, updatedAt: getTimestamp(DAY_MS + SECOND_MS) }]);

  const items = await syncItems([{ ...milk, updatedAt: getTimestamp(DAY_MS) }]);

  expect(items).toMatchObject([{ deleted: true }]);
});

it('accepts an edit from a fast clock after one from a faster clock', async () => {
  await syncItems([{ ...milk, updatedAt: getTimestamp(365 * DAY_MS) }]);

  const items = await syncItems([{ ...milk, checked: true, updatedAt: getTimestamp(DAY_MS) }]);

  expect(items).toMatchObject([{ checked: true }]);
});

it("neither shows nor changes another member's item", async () => {
  const otherMember = await createTestMember(server);
  await syncItems([milk]);

  expect(await syncItems([], otherMember)).toEqual([]);
  await syncItems([editItem(milk, { memberId: member.memberId, deleted: true })], otherMember);

  expect(await syncItems([])).toMatchObject([milk]);
});

it('refuses a guest', async () => {
  expect((await putList([milk], server.guest)).status).toBe(401);
});

it.each([
  ['text', ' '],
  ['text', 'x'.repeat(121)],
  ['qty', '\u0000'],
  ['id', '1'],
  ['updatedAt', 'yesterday'],
])('refuses the %s %j', async (field, value) => {
  expect(await putList([{ ...milk, [field]: value }])).toMatchObject({
    status: 400,
    body: { field: `items.0.${field}` },
  });
});

it('refuses an item beyond the limit until another is deleted', async () => {
  const items = Array.from({ length: MAX_SYNCED_ITEMS }, () => createItem('é'.repeat(120)));
  await syncItems(items);

  expect(await putList([milk])).toMatchObject({ status: 422, body: { code: 'list_full' } });
  expect((await putList([milk, editItem(items[0], { deleted: true })])).status).toBe(200);
});

it("includes the list in a member's data", async () => {
  await syncItems([milk]);

  expect(await listFeature.exportMemberData(server.context, member.memberId)).toMatchObject({
    shoppingList: [milk],
  });
});

it('keeps only the latest MAX_TOMBSTONE_COUNT tombstones', async () => {
  await sql`
    insert into list_item (member_id, id, text, checked, deleted, updated_at)
    select ${member.memberId}, gen_random_uuid(), 'Old', false, true, ${getTimestamp(-DAY_MS)}
    from generate_series(1, ${MAX_TOMBSTONE_COUNT})
  `.execute(server.db);

  await syncItems([{ ...milk, deleted: true }]);

  const storedItems = await listAllItems(server.db, member.memberId);
  expect(storedItems).toHaveLength(MAX_TOMBSTONE_COUNT);
  expect(storedItems.at(-1).id).toBe(milk.id);
});
