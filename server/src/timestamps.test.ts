import { randomUUID } from 'node:crypto';

import { listRoutes } from '@punnet/domain/list';
import { expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../test/factories';
import { postTestReceipt } from '../test/saleFactories';
import { setUpTestServer } from '../test/testServer';

/** What a clock in Paris shows after a reset. In UTC it is 1999, which no response may hold. */
const RESET_CLOCK_TIME = '2000-01-01T00:00:00+01:00';

const server = await setUpTestServer();

it('refuses a receipt whose UTC year is out of range', async () => {
  const till = await createTestTill(server);
  const member = await createTestMember(server);

  const response = await postTestReceipt(till, member, { purchasedAt: RESET_CLOCK_TIME });

  expect(response).toMatchObject({ status: 400, body: { field: 'purchasedAt' } });
});

it('refuses a list item whose UTC year is out of range', async () => {
  const member = await createTestMember(server);
  const item = { id: randomUUID(), text: 'Eggs', checked: false, updatedAt: RESET_CLOCK_TIME };

  const response = await member.call(listRoutes.syncList, { body: { items: [item] } });

  expect(response).toMatchObject({ status: 400, body: { field: 'items.0.updatedAt' } });
});
