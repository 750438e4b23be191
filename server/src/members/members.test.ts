import { randomUUID } from 'node:crypto';

import { memberRoutes } from '@punnet/domain/members';
import { expect, it } from 'vitest';

import { createTestMember, createTestStore } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

it('changes only the given fields', async () => {
  const member = await createTestMember(server, { postcode: '69004' });
  const store = await createTestStore(server);

  const { body } = await member.call(memberRoutes.updateAccount, {
    body: { favouriteStoreId: store.id },
  });

  expect(body).toMatchObject({ favouriteStoreId: store.id, postcode: '69004', firstName: 'Ana' });
});

it('removes the postcode when given an empty one', async () => {
  const member = await createTestMember(server, { postcode: '69004' });

  const { body } = await member.call(memberRoutes.updateAccount, { body: { postcode: ' ' } });

  expect(body.postcode).toBeNull();
});

it('refuses an unknown favourite store', async () => {
  const member = await createTestMember(server);

  const response = await member.call(memberRoutes.updateAccount, {
    body: { favouriteStoreId: randomUUID() },
  });

  expect(response).toMatchObject({ status: 422, body: { field: 'favouriteStoreId' } });
});

it('refuses a first name that contains NUL', async () => {
  const member = await createTestMember(server);

  const response = await member.call(memberRoutes.updateAccount, {
    body: { firstName: 'A\u0000na' },
  });

  expect(response).toMatchObject({ status: 400, body: { field: 'firstName' } });
});
