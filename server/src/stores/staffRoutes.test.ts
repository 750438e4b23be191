import { drawRoutes } from '@punnet/domain/draws';
import { memberRoutes } from '@punnet/domain/members';
import { officeStoreRoutes, STALE_VERSION } from '@punnet/domain/office';
import { storeRoutes } from '@punnet/domain/stores';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDraw, createTestEntrants } from '../../test/drawFactories';
import {
  createTestMember,
  createTestOffer,
  createTestStore,
  createTestTill,
} from '../../test/factories';
import { importFile } from '../../test/importFiles';
import { postTestReceipt } from '../../test/saleFactories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';
import { selectStores } from './stores';

const server = await setUpTestServer();

async function deleteStore(id) {
  const editor = await createTestStaff(server);
  return editor.call(officeStoreRoutes.delete, { params: { id } });
}

it('deletes an unused store', async () => {
  await deleteStore((await createTestStore(server)).id);

  expect(await selectStores(server.db)).toEqual([]);
});

it('keeps a store that is on a receipt', async () => {
  const till = await createTestTill(server);
  await postTestReceipt(till, await createTestMember(server));

  expect((await deleteStore(till.storeId)).body.code).toBe('store_in_use');
});

it('keeps a store that an offer names', async () => {
  const { id } = await createTestStore(server);
  await createTestOffer(server, { storeIds: [id] });

  expect((await deleteStore(id)).body.code).toBe('store_in_use');
});

it('keeps a store where a prize is to be collected', async () => {
  const { id: storeId } = await createTestStore(server);
  const drawId = await createTestDraw(server);
  const [winner] = await createTestEntrants(server, drawId, 1);
  server.clock.set('2027-01-11T10:00:00.000Z');
  await server.scheduler.runDueTasks();
  await winner.call(drawRoutes.claimPrize, { params: { id: drawId }, body: { storeId } });

  expect((await deleteStore(storeId)).body.code).toBe('store_in_use');
});

describe('an archived store', () => {
  let store, member;

  beforeEach(async () => {
    store = await createTestStore(server);
    member = await createTestMember(server);
    await member.call(memberRoutes.updateAccount, { body: { favouriteStoreId: store.id } });
    const editor = await createTestStaff(server);
    const body = { ...store, isArchived: true };
    await editor.call(officeStoreRoutes.update, { params: { id: store.id }, body });
  });

  it('is not listed in the app', async () => {
    expect((await server.guest.call(storeRoutes.listStores)).body.items).toEqual([]);
  });

  it('stops being a favourite', async () => {
    expect((await member.call(memberRoutes.getAccount)).body.favouriteStoreId).toBeNull();
  });

  it('cannot become a favourite', async () => {
    const body = { favouriteStoreId: store.id };

    expect((await member.call(memberRoutes.updateAccount, { body })).body.code).toBe(
      'unknown_store',
    );
  });

  it('still takes the late receipts of its tills', async () => {
    const till = await createTestTill(server, store.id);

    expect((await postTestReceipt(till, member)).status).toBe(201);
  });

  it('stays archived when an import changes it', async () => {
    await importFile(server, 'stores', ['code,name', `${store.code},Renamed`]);

    expect(await selectStores(server.db)).toMatchObject([{ name: 'Renamed', isArchived: true }]);
  });
});

it('accepts only one of two updates of the same version', async () => {
  const editor = await createTestStaff(server);
  const params = { id: (await createTestStore(server)).id };
  const { version, ...store } = (await editor.call(officeStoreRoutes.get, { params })).body;

  const responses = await Promise.all(
    ['North', 'South'].map(name =>
      editor.call(officeStoreRoutes.update, {
        params,
        query: { version },
        body: { ...store, name },
      }),
    ),
  );

  const refusals = responses.filter(({ status }) => status !== 200);
  expect(refusals).toMatchObject([{ status: 409, body: { code: STALE_VERSION } }]);
});
