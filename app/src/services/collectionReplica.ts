import type { ChunkRoutes } from '@punnet/domain/chunks';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import { ApiError } from '../libs/apiError';
import type { ApiClient } from './apiClient';
import { createChunkStorage } from './chunkStorage';
import type { DeviceStorage } from './device';

/**
 * The phone's copy of a large collection. It downloads and parses one chunk at a time, so that
 * neither a tap nor the card's requests queue behind it.
 */
export interface CollectionReplica<Item> {
  key: string;
  /** Downloads the chunks that storage lacks, reading none. Resolves to the current hashes. */
  update: () => Promise<string[]>;
  /** Makes no request. Undefined unless the whole stored copy is readable. */
  readStoredItems: () => Promise<Item[] | undefined>;
  /** Runs `update` first. Returns the same array for as long as nothing changes. */
  fetchItems: () => Promise<Item[]>;
}

export function createCollectionReplica<Item>(
  api: ApiClient,
  deviceStorage: DeviceStorage,
  routes: ChunkRoutes<Item>,
): CollectionReplica<Item> {
  const storage = createChunkStorage(deviceStorage, routes);
  const chunksByHash = new Map<string, Item[]>();
  let joined: { hashes: string[]; items: Item[] } = { hashes: [], items: [] };
  let updateInProgress: Promise<string[]> | undefined;

  async function downloadChunk(hash: string): Promise<Item[]> {
    const { items } = await api.call(routes.getChunk, { params: { hash } });
    chunksByHash.set(hash, items);
    return items;
  }

  /** Loads stored chunks into memory, and returns the hashes of those that are unreadable. */
  async function loadChunks(hashes: string[]): Promise<string[]> {
    for (const hash of hashes) {
      const items = chunksByHash.get(hash) ?? (await storage.readChunk(hash));
      if (items) {
        chunksByHash.set(hash, items);
      }
    }
    return hashes.filter(hash => !chunksByHash.has(hash));
  }

  function joinChunks(hashes: string[]): Item[] {
    if (!isEqual(hashes, joined.hashes)) {
      difference(joined.hashes, hashes).forEach(hash => chunksByHash.delete(hash));
      joined = { hashes, items: hashes.flatMap(hash => chunksByHash.get(hash) ?? []) };
    }
    return joined.items;
  }

  // The previous manifest and its chunks stay until every new chunk is stored, so an interruption
  // leaves a whole copy. The next update resumes, and removes what it no longer needs.
  async function storeChunks(hashes: string[]): Promise<void> {
    const previousHashes = (await storage.readManifest()) ?? [];
    const storedHashes = await storage.listChunkHashes();
    await storage.removeChunks(difference(storedHashes, previousHashes, hashes));
    for (const hash of difference(hashes, storedHashes)) {
      await storage.writeChunk(hash, chunksByHash.get(hash) ?? (await downloadChunk(hash)));
    }
    await storage.writeManifest(hashes);
    await storage.removeChunks(difference(previousHashes, hashes));
  }

  async function runUpdate(): Promise<string[]> {
    const { chunkHashes } = await api.call(routes.getManifest);
    try {
      await storeChunks(chunkHashes);
    } catch (error) {
      // A storage error, such as a full disk, costs only the offline copy.
      if (error instanceof ApiError) {
        throw error;
      }
    }
    return chunkHashes;
  }

  function update(): Promise<string[]> {
    updateInProgress ??= runUpdate().finally(() => (updateInProgress = undefined));
    return updateInProgress;
  }

  async function readStoredItems(): Promise<Item[] | undefined> {
    const hashes = await storage.readManifest();
    if (!hashes) {
      return undefined;
    }
    const unreadableHashes = await loadChunks(hashes);
    return unreadableHashes.length === 0 ? joinChunks(hashes) : undefined;
  }

  async function fetchItems(): Promise<Item[]> {
    const hashes = await update();
    const unreadableHashes = await loadChunks(hashes);
    for (const hash of unreadableHashes) {
      const items = await downloadChunk(hash);
      await Promise.allSettled([storage.writeChunk(hash, items)]);
    }
    return joinChunks(hashes);
  }

  return { key: routes.getManifest.path, update, readStoredItems, fetchItems };
}
