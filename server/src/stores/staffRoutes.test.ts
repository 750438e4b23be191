import { drawRoutes } from '@punnet/domain/draws';
import { officeStoreRoutes } from '@punnet/domain/office';
import { expect, it } from 'vitest';

import { createTestDraw, createTestEntrants } from '../../test/drawFactories';
import {
  createTestMember,
  createTestOffer,
  createTestStore,
  createTestTill,
} from '../../test/factories';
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
