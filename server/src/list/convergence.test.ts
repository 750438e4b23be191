import { DAY_MS, MINUTE_MS } from '@punnet/domain/calendar';
import {
  applySyncResponse,
  getLiveItems,
  getNextBatch,
  listRoutes,
  mergeItems,
  planAdditions,
  stampChanges,
} from '@punnet/domain/list';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { expect, it } from 'vitest';

import { createTestMember } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 25 };

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(2),
    action: fc.oneof(
      fc.constantFrom('addItem', 'toggleItem', 'renameItem', 'deleteItem'),
      fc.constantFrom('sync', 'sendRequest', 'receiveResponse', 'replayRequest'),
    ),
    text: fc.constantFrom('Milk', 'Eggs', 'Leeks', 'Flour'),
    newId: fc.noBias(fc.uuid({ version: 4 })),
    choice: fc.nat(20),
    elapsedMs: fc.constantFrom(0, 0, 1, MINUTE_MS),
  }),
  { minLength: 60, maxLength: 60 },
);

function pickElement(elements, choice) {
  return elements[choice % elements.length];
}

function createPhone(member, clockErrorMs) {
  let replica = { synced: [], pending: [] };
  let exchangeInFlight;
  const sentBatches = [[]];
  const edits = [];

  async function putList(items) {
    return (await member.call(listRoutes.syncList, { body: { items } })).body.items;
  }

  function applyChanges(changes) {
    const stamped = stampChanges(replica, changes, server.clock.now().getTime() + clockErrorMs);
    replica = { ...replica, pending: mergeItems(replica.pending, stamped) };
    edits.push(...stamped);
  }

  function editItem(choice, getEdit) {
    const item = pickElement(getLiveItems(replica), choice);
    applyChanges(item ? [{ ...item, ...getEdit(item) }] : []);
  }

  // The response to an earlier request, if not yet received, is lost.
  async function sendRequest() {
    const batch = getNextBatch(replica);
    sentBatches.push(batch);
    exchangeInFlight = { batch, items: await putList(batch) };
  }

  function receiveResponse() {
    if (exchangeInFlight) {
      replica = applySyncResponse(replica, exchangeInFlight.batch, exchangeInFlight.items);
      exchangeInFlight = undefined;
    }
  }

  return {
    edits,
    getItems: () => sortBy(getLiveItems(replica), 'id'),
    addItem: ({ text, newId }) =>
      applyChanges(planAdditions(getLiveItems(replica), [{ text, qty: '1' }], () => newId).changes),
    toggleItem: ({ choice }) => editItem(choice, item => ({ checked: !item.checked })),
    renameItem: ({ choice, text }) => editItem(choice, () => ({ text })),
    deleteItem: ({ choice }) => editItem(choice, () => ({ deleted: true })),
    sendRequest,
    receiveResponse,
    replayRequest: ({ choice }) => putList(pickElement(sentBatches, choice)),
    replayAllRequests: () => putList(sentBatches.flat()),
    sync: () => sendRequest().then(receiveResponse),
  };
}

async function syncPhones(phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

/** Ends with two rounds of syncs: one to send the last changes, and one to receive them. */
async function runSteps(steps, clockErrorsMs) {
  const member = await createTestMember(server);
  const phones = clockErrorsMs.map(clockErrorMs => createPhone(member, clockErrorMs));
  for (const step of steps) {
    server.clock.advance(step.elapsedMs);
    await phones[step.phoneIndex][step.action](step);
  }
  await syncPhones([...phones, ...phones]);
  return phones;
}

it('leaves three phones with the last edit of each item, in any order of syncs', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const phones = await runSteps(steps, [0, 0, MINUTE_MS]);

    const allEdits = phones.flatMap(phone => phone.edits);
    const expectedItems = sortBy(getLiveItems({ synced: [], pending: allEdits }), 'id');
    for (const phone of phones) {
      expect(phone.getItems()).toEqual(expectedItems);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('leaves three phones with wrong clocks equal, even if every request is repeated', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const phones = await runSteps(steps, [0, 400 * DAY_MS, -400 * DAY_MS]);
    const expectedItems = phones[0].getItems();

    await Promise.all(phones.map(phone => phone.replayAllRequests()));
    await syncPhones(phones);

    for (const phone of phones) {
      expect(phone.getItems()).toEqual(expectedItems);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
