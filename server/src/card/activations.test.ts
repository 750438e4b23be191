import { cardRoutes } from '@punnet/domain/card';
import { times } from 'lodash';
import { expect, it } from 'vitest';

import { createTestMember } from '../../test/factories';
import { createTestClient } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

async function createMemberWithPair() {
  const member = await createTestMember(server);
  return { ...member, pair: (await member.call(cardRoutes.refreshToken)).body };
}

function activateToken(client, token) {
  return client.call(cardRoutes.refreshToken, { body: { activate: token } });
}

it('gives each of many concurrent members the successor of their own card', async () => {
  const members = await Promise.all(times(8, createMemberWithPair));

  const responses = await Promise.all(
    members.map(member => activateToken(member, member.pair.next)),
  );

  for (const [index, member] of members.entries()) {
    const stored = await member.call(cardRoutes.refreshToken, { body: { keep: true } });
    expect(stored.body).toEqual({ ...responses[index].body, token: member.pair.next });
  }
});

it('refuses only the unknown session among concurrent requests', async () => {
  const member = await createMemberWithPair();
  const clients = [createTestClient(server.http, 'unknown'), member];

  const responses = await Promise.all(
    clients.map(client => activateToken(client, member.pair.next)),
  );

  expect(responses.map(({ status }) => status)).toEqual([401, 200]);
});

it('refuses a stale token that arrives together with a valid one of the same card', async () => {
  const member = await createMemberWithPair();
  const { next } = (await activateToken(member, member.pair.next)).body;

  const responses = await Promise.all(
    [member.pair.token, next].map(token => activateToken(member, token)),
  );

  expect(responses.map(({ status }) => status)).toEqual([409, 200]);
});
