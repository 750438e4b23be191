import { type ChunkRoutes, manifestSchema } from '@punnet/domain/chunks';

import type { DeviceStorage } from './device';

/** One collection's manifest and chunks, each under its own key. A damaged value reads as undefined. */
export interface ChunkStorage<Item> {
  readManifest: () => Promise<string[] | undefined>;
  writeManifest: (chunkHashes: string[]) => Promise<void>;
  listChunkHashes: () => Promise<string[]>;
  readChunk: (hash: string) => Promise<Item[] | undefined>;
  writeChunk: (hash: string, items: Item[]) => Promise<void>;
  removeChunks: (hashes: string[]) => Promise<void>;
}

export function createChunkStorage<Item>(
  storage: DeviceStorage,
  { getManifest, getChunk }: ChunkRoutes<Item>,
): ChunkStorage<Item> {
  const manifestKey = `content${getManifest.path}`;
  const chunkKeyPrefix = `content${getChunk.path.replace(':hash', '')}`;

  async function readValue<Value>(
    key: string,
    parseValue: (value: unknown) => Value,
  ): Promise<Value | undefined> {
    try {
      const json = await storage.getItem(key);
      return json === null ? undefined : parseValue(JSON.parse(json));
    } catch {
      return undefined;
    }
  }

  // Every item was validated on download. Validating thousands again is slow in Hermes, and the
  // first is enough to detect a chunk that an earlier release wrote in another format.
  function parseChunk(value: unknown): Item[] {
    const items = value as Item[];
    getChunk.response.parse({ items: [items[0]] });
    return items;
  }

  return {
    readManifest: () => readValue(manifestKey, value => manifestSchema.parse(value).chunkHashes),
    writeManifest: chunkHashes => storage.setItem(manifestKey, JSON.stringify({ chunkHashes })),
    async listChunkHashes() {
      return (await storage.getAllKeys())
        .filter(key => key.startsWith(chunkKeyPrefix))
        .map(key => key.slice(chunkKeyPrefix.length));
    },
    readChunk: hash => readValue(chunkKeyPrefix + hash, parseChunk),
    writeChunk: (hash, items) => storage.setItem(chunkKeyPrefix + hash, JSON.stringify(items)),
    async removeChunks(hashes) {
      await Promise.all(hashes.map(hash => storage.removeItem(chunkKeyPrefix + hash)));
    },
  };
}
