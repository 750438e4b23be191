import attempt from 'lodash/attempt';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import type { DeviceStorage, KeyValueStore } from './device';

export const QUERY_KEY_PREFIX = 'cache';
/** At up to 3 bytes a character, this is under the 2 MB that Android can read back. */
export const MAX_QUERY_LENGTH = 600_000;
export const MAX_QUERIES_PER_ROUTE = 100;
export const WRITES_PER_EVICTION = 20;

const storedQuerySchema = z.object({ state: z.object({ dataUpdatedAt: z.number() }) });

/** The part of a storage key that holds the owner and the path, before the route's input. */
function getRoutePrefix(key: string): string {
  return key.split(',', 2).join();
}

/** Limits the size of a stored query, and the number of queries stored for each route. */
export function createQueryStorage(storage: DeviceStorage): KeyValueStore {
  let writeCount = 0;

  async function readUpdateTime(key: string): Promise<number> {
    const json = await storage.getItem(key);
    const query = storedQuerySchema.safeParse(attempt((): unknown => JSON.parse(json ?? '')));
    return query.data?.state.dataUpdatedAt ?? 0;
  }

  // Evicts down to half of the limit, since finding the oldest reads them all.
  async function evictOldestQueries(keys: string[]): Promise<void> {
    const entries = await Promise.all(
      keys.map(async key => ({ key, updateTime: await readUpdateTime(key) })),
    );
    const evictedEntries = sortBy(entries, 'updateTime').slice(0, -MAX_QUERIES_PER_ROUTE / 2);
    await Promise.all(evictedEntries.map(({ key }) => storage.removeItem(key)));
  }

  async function evictFromFullRoutes(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(QUERY_KEY_PREFIX));
    for (const routeKeys of Object.values(groupBy(keys, getRoutePrefix))) {
      if (routeKeys.length > MAX_QUERIES_PER_ROUTE) {
        await evictOldestQueries(routeKeys);
      }
    }
  }

  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    async setItem(key, value) {
      if (value.length > MAX_QUERY_LENGTH) {
        return;
      }
      await storage.setItem(key, value);
      // The first write of a launch evicts too, so that short sessions cannot evade the limit.
      if (writeCount++ % WRITES_PER_EVICTION === 0) {
        await evictFromFullRoutes();
      }
    },
  };
}
