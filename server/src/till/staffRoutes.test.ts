import { officeChangeRoutes, officeTillKeyRoutes } from '@punnet/domain/office';
import { beforeEach, expect, it } from 'vitest';

import { createTestMember, createTestStore } from '../../test/factories';
import { postTestReceipt } from '../../test/saleFactories';
import { createTestStaff } from '../../test/staffFactories';
import { createTestClient } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let admin, key;

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
  const body = { storeId: (await createTestStore(server)).id };
  ({ key } = (await admin.call(officeTillKeyRoutes.create, { body })).body);
});

async function postReceiptWithKey() {
  return postTestReceipt(createTestClient(server.http, key), await createTestMember(server));
}

it('accepts a key until it is revoked', async () => {
  expect((await postReceiptWithKey()).status).toBe(201);
  const [{ id }] = (await admin.call(officeTillKeyRoutes.list)).body.items;

  await admin.call(officeTillKeyRoutes.revoke, { params: { id } });

  expect((await postReceiptWithKey()).status).toBe(401);
});

it.each([officeTillKeyRoutes.list, officeChangeRoutes.list])(
  'shows only the end of a key in $path',
  async route => {
    const json = JSON.stringify((await admin.call(route)).body);

    expect(json).toContain(key.slice(-4));
    expect(json).not.toContain(key.slice(-8));
  },
);
