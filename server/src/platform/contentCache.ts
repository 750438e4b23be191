import { LRUCache } from 'lru-cache';

/** Bounds how long a change made through another server process stays invisible. */
const TIME_TO_LIVE_MS = 2000;
const MAX_ENTRY_COUNT = 5000;

/** Holds editors' content in memory. Never put a member's own data in it. */
export interface ContentCache {
  /** Concurrent callers share one `load`. A key must always be used with the same value type. */
  getOrLoad: <Value>(key: string, load: () => Promise<Value>) => Promise<Value>;
  /** Like `getOrLoad`, but keeps the value until `revision` changes. `clear` does not affect it. */
  getOrLoadRevision: <Value>(
    key: string,
    revision: string,
    load: () => Promise<Value>,
  ) => Promise<Value>;
  clear: () => void;
}

export function createContentCache(): ContentCache {
  const entries = new LRUCache<string, Promise<unknown>>({
    max: MAX_ENTRY_COUNT,
    ttl: TIME_TO_LIVE_MS,
    // With the default, a busy cache sets a timer every millisecond.
    ttlResolution: 0,
  });
  const revisionedEntries = new Map<string, { revision: string; loading: Promise<unknown> }>();

  function getOrLoad<Value>(key: string, load: () => Promise<Value>): Promise<Value> {
    const cached = entries.get(key);
    if (cached) {
      return cached as Promise<Value>;
    }
    const loading = load();
    entries.set(key, loading);
    loading.catch(() => entries.delete(key));
    return loading;
  }

  function getOrLoadRevision<Value>(
    key: string,
    revision: string,
    load: () => Promise<Value>,
  ): Promise<Value> {
    const cached = revisionedEntries.get(key);
    if (cached?.revision === revision) {
      return cached.loading as Promise<Value>;
    }
    const loading = load();
    revisionedEntries.set(key, { revision, loading });
    loading.catch(() => revisionedEntries.delete(key));
    return loading;
  }

  return { getOrLoad, getOrLoadRevision, clear: () => entries.clear() };
}
