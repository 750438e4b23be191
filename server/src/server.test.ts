import { randomUUID } from 'node:crypto';

import { routeTable } from '@punnet/domain/routeTable';
import { expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../test/factories';
import { createTestStaff } from '../test/staffFactories';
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
  ['/health', "default-src 'none'"],
  ['/card', "default-src 'none'"],
  ['/docs', "default-src 'self'"],
  ['/no-such-path', "default-src 'self'"],
])('sends security headers with %s', async (path, expectedPolicy) => {
  expect((await server.http.inject(path)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining(expectedPolicy),
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
});

const callerFactories = {
  guest: async () => server.guest,
  member: () => createTestMember(server),
  till: () => createTestTill(server),
  editor: () => createTestStaff(server, 'editor'),
  admin: () => createTestStaff(server, 'admin'),
};

const ADMITTED = 'admitted';

it.each([
  ['guest', { guest: ADMITTED, member: 401, till: 401, editor: 401, admin: 401 }],
  ['member', { guest: ADMITTED, member: ADMITTED, till: 401, editor: 401, admin: 401 }],
  ['till', { guest: ADMITTED, member: 401, till: ADMITTED, editor: 401, admin: 401 }],
  ['editor', { guest: ADMITTED, member: 401, till: 401, editor: ADMITTED, admin: 403 }],
  ['admin', { guest: ADMITTED, member: 401, till: 401, editor: ADMITTED, admin: ADMITTED }],
])('admits or refuses the %s on every route', async (callerKind, expectedOutcomeByAccess) => {
  for (const route of routeTable) {
    // A new caller each time, since some routes end the session.
    const caller = await callerFactories[callerKind]();

    const { status } = await caller.call({
      ...route,
      path: route.path.replace(/:\w+/g, randomUUID()),
    });

    const outcome = [401, 403, 500].includes(status) ? status : ADMITTED;
    expect
      .soft(outcome, `${route.method} ${route.path}`)
      .toBe(expectedOutcomeByAccess[route.access]);
  }
});

it('reserves the back office for staff, sign-in aside', () => {
  const openRoutes = routeTable
    .filter(
      ({ path, access }) => path.startsWith('/office') && !['editor', 'admin'].includes(access),
    )
    .map(({ method, path }) => `${method} ${path}`);

  expect(openRoutes).toEqual(['POST /office/api/session/code', 'POST /office/api/session']);
});

it('reserves members, staff, till keys and the change log for admins', () => {
  const adminPathPattern = /^\/office\/api\/(members|staff|till-keys|changes)/;
  const routes = routeTable.filter(({ path }) => adminPathPattern.test(path));

  expect(new Set(routes.map(route => route.access))).toEqual(new Set(['admin']));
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
