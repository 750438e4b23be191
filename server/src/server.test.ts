import { randomUUID } from 'node:crypto';

import { routeTable } from '@punnet/domain/routeTable';
import { expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../test/factories';
import { setUpTestServer } from '../test/testServer';

const server = await setUpTestServer();

it('serves and documents exactly the routes of the route table', async () => {
  const { paths } = (await server.http.inject('/docs/json')).json();

  const servedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(servedRoutes.sort()).toEqual(
    routeTable.map(route => `${route.method} ${route.path}`).sort(),
  );
});

it.each([
  ['guest', async () => server.guest],
  ['member', createTestMember],
  ['till', createTestTill],
])('answers 401 to a %s on every route of another kind of caller', async (access, createCaller) => {
  const caller = await createCaller(server);

  for (const route of routeTable.filter(route => ![access, 'guest'].includes(route.access))) {
    const response = await caller.call({
      ...route,
      path: route.path.replace(/:\w+/g, randomUUID()),
    });
    expect(response.status, `${route.method} ${route.path}`).toBe(401);
  }
});

it.each([
  ['malformed JSON', '{"email":', 400],
  ['an oversized body', JSON.stringify({ email: 'a'.repeat(100_000) }), 413],
])('refuses %s with a code and a message', async (_description, payload, expectedStatus) => {
  const headers = { 'content-type': 'application/json' };

  const response = await server.http.inject({
    method: 'POST',
    url: '/auth/code',
    headers,
    payload,
  });

  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json()).toEqual({ code: 'invalid_request', message: expect.any(String) });
});

it('accepts a JSON content type with no body', async () => {
  const { sessionToken } = await createTestMember(server);
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${sessionToken}` };

  const response = await server.http.inject({ method: 'POST', url: '/card/token', headers });

  expect(response.statusCode).toBe(200);
});

it('reports its health and its time', async () => {
  const response = await server.http.inject('/health');

  expect(response.statusCode).toBe(200);
  expect(Number(response.headers['x-server-time'])).toBe(server.clock.now().getTime());
});
