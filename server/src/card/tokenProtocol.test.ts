import { setImmediate as flushPromises } from 'node:timers/promises';

import { MINUTE_MS } from '@punnet/domain/calendar';
import { cardRoutes, createTokenRefresher } from '@punnet/domain/card';
import { tillRoutes } from '@punnet/domain/till';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

/** The app's refresher and the real server, joined by a network that the test controls. */
async function createSimulation(till) {
  const member = await createTestMember(server);
  const fetchServerPair = async () =>
    (await member.call(cardRoutes.refreshToken, { body: { keep: true } })).body;
  const requests = [];
  const responses = [];
  let storedToken = await fetchServerPair();

  function sendRequest(body) {
    return new Promise(resolve => requests.unshift({ body, resolve }));
  }

  function startApp() {
    return createTokenRefresher({
      getStoredToken: () => storedToken,
      saveToken: async token => {
        storedToken = token;
      },
      activateToken: token => sendRequest({ activate: token }),
      fetchCurrentPair: () => sendRequest({ keep: true }),
    });
  }

  async function deliverToServer(request) {
    if (request) {
      const { status, body } = await member.call(cardRoutes.refreshToken, { body: request.body });
      responses.unshift(() => request.resolve(status === 409 ? null : body));
    }
  }

  let refresher = startApp();
  const actions = {
    refresh() {
      server.clock.advance(MINUTE_MS);
      void refresher.refresh();
    },
    restartApp() {
      refresher.cancel();
      refresher = startApp();
    },
    deliverRequest: index => deliverToServer(requests.splice(index, 1)[0]),
    duplicateRequest: index => deliverToServer(requests[index]),
    dropRequest: index => requests.splice(index, 1),
    deliverResponse: index => responses.splice(index, 1)[0]?.(),
    dropResponse: index => responses.splice(index, 1),
    async scanAtTill() {
      const response = await till.call(tillRoutes.validateCard, {
        body: { token: storedToken.token },
      });
      expect(response.status).toBe(200);
    },
  };

  return { actions, fetchServerPair, getShownToken: () => storedToken?.token };
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('refresh', 'deliverRequest', 'deliverResponse') },
    fc.constantFrom('restartApp', 'duplicateRequest', 'dropRequest', 'dropResponse', 'scanAtTill'),
  ),
  // 0 is the newest message in flight, so a higher index is a delayed one.
  messageIndex: fc.constantFrom(0, 0, 0, 1, 2),
});

it('keeps the shown token scannable under lost, delayed and repeated messages', async () => {
  const till = await createTestTill(server);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
    async steps => {
      const simulation = await createSimulation(till);
      for (const { action, messageIndex } of steps) {
        await simulation.actions[action](messageIndex);
        await flushPromises();

        // A scan would activate the successor, so the check reads the server's pair instead.
        const { token, next } = await simulation.fetchServerPair();
        expect([token, next]).toContain(simulation.getShownToken());
      }
      await simulation.actions.scanAtTill();
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 15 });
});
