import { createTestPhone } from '@punnet/dev/testing';
import { CHUNK_HASH_LENGTH, defineChunkRoutes } from '@punnet/domain/chunks';
import { z } from 'zod';

import { createApiClient } from './apiClient';
import { createCollectionReplica } from './collectionReplica';

// Each chunk holds one letter, and its hash repeats that letter.
const routes = defineChunkRoutes('letters', z.string());

let phone, storage, downloadedLetters;

function publishLetters(letters, { failingLetter } = {}) {
  const chunkHashes = letters.map(letter => letter.repeat(CHUNK_HASH_LENGTH));
  downloadedLetters = [];
  phone.api.handle(routes.getManifest, () => ({ chunkHashes }));
  phone.api.handle(routes.getChunk, ({ params }) => {
    const [letter] = params.hash;
    if (letter === failingLetter) {
      throw new Error('Connection reset');
    }
    downloadedLetters.push(letter);
    return { items: [letter] };
  });
}

/** A replica with nothing in memory, as after a restart. */
function createReplica() {
  const api = createApiClient(phone.services.api, { getSessionToken: () => undefined });
  return createCollectionReplica(api, storage, routes);
}

async function listStoredLetters() {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.includes('/chunks/')).map(key => key.at(-1));
}

beforeEach(async () => {
  phone = await createTestPhone();
  storage = phone.services.storage;
  publishLetters(['a', 'b']);
  await createReplica().update();
});

it('reads the stored copy offline after a restart', async () => {
  phone.device.setState({ network: 'offline' });

  expect(await createReplica().readStoredItems()).toEqual(['a', 'b']);
});

it('neither downloads nor reads a chunk to update an unchanged collection', async () => {
  publishLetters(['a', 'b']);
  jest.spyOn(storage, 'getItem');

  await createReplica().update();

  expect(downloadedLetters).toEqual([]);
  expect(storage.getItem.mock.calls).toEqual([['content/letters/manifest']]);
});

it('returns the same array while nothing changes', async () => {
  const replica = createReplica();
  const items = await replica.readStoredItems();

  expect(await replica.fetchItems()).toBe(items);
});

it('replaces only the changed chunks', async () => {
  publishLetters(['c', 'b']);

  expect(await createReplica().fetchItems()).toEqual(['c', 'b']);
  expect(downloadedLetters).toEqual(['c']);
  expect(await listStoredLetters()).toEqual(['b', 'c']);
});

describe('after an interrupted update', () => {
  beforeEach(async () => {
    publishLetters(['c', 'd'], { failingLetter: 'd' });
    await expect(createReplica().update()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('keeps the previous copy', async () => {
    expect(await createReplica().readStoredItems()).toEqual(['a', 'b']);
  });

  it('resumes the download', async () => {
    publishLetters(['c', 'd']);

    expect(await createReplica().fetchItems()).toEqual(['c', 'd']);
    expect(downloadedLetters).toEqual(['d']);
  });

  it('removes the chunks that are no longer needed', async () => {
    publishLetters(['e']);

    await createReplica().update();

    expect(await listStoredLetters()).toEqual(['e']);
  });
});

it.each(['["a', '[1]', '[]', 'null'])('replaces a chunk stored as %s', async json => {
  await storage.setItem(`content/letters/chunks/${'a'.repeat(CHUNK_HASH_LENGTH)}`, json);
  expect(await createReplica().readStoredItems()).toBeUndefined();

  await createReplica().fetchItems();

  expect(await createReplica().readStoredItems()).toEqual(['a', 'b']);
});

it('returns the new items and keeps the previous copy when the disk is full', async () => {
  storage.setItem = () => Promise.reject(new Error('Disk full'));
  publishLetters(['c', 'd']);

  expect(await createReplica().fetchItems()).toEqual(['c', 'd']);
  expect(await createReplica().readStoredItems()).toEqual(['a', 'b']);
});
