import { createMemoryStorage } from '@punnet/dev/testing';
import range from 'lodash/range';

import {
  createQueryStorage,
  MAX_QUERIES_PER_ROUTE,
  MAX_QUERY_LENGTH,
  WRITES_PER_EVICTION,
} from './queryStorage';

const STORES_KEY = 'cache-["public","/stores",{}]';

let deviceStorage, queryStorage;

function getReceiptKey(index) {
  return `cache-["member","/receipts/:id",{"params":{"id":"${index}"}}]`;
}

function writeQuery(key, dataUpdatedAt) {
  return queryStorage.setItem(key, JSON.stringify({ state: { dataUpdatedAt } }));
}

async function writeReceipts(count) {
  for (const index of range(count)) {
    await writeQuery(getReceiptKey(index), index + 1);
  }
}

beforeEach(() => {
  deviceStorage = createMemoryStorage();
  queryStorage = createQueryStorage(deviceStorage);
});

it('keeps only the newest queries of a route', async () => {
  await writeReceipts(500);

  const keys = await deviceStorage.getAllKeys();
  expect(keys.length).toBeGreaterThanOrEqual(MAX_QUERIES_PER_ROUTE / 2);
  expect(keys.length).toBeLessThanOrEqual(MAX_QUERIES_PER_ROUTE + WRITES_PER_EVICTION);
  expect(keys).toEqual(range(500 - keys.length, 500).map(getReceiptKey));
});

it('never evicts one route for another', async () => {
  await writeQuery(STORES_KEY, 0);

  await writeReceipts(500);

  expect(await deviceStorage.getAllKeys()).toContain(STORES_KEY);
});

it('does not store an oversized query', async () => {
  await queryStorage.setItem(STORES_KEY, 'x'.repeat(MAX_QUERY_LENGTH + 1));

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
