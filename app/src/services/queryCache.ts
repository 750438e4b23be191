import type { Route } from '@punnet/domain/api';
import { DAY_MS, SECOND_MS } from '@punnet/domain/calendar';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import type { DeviceStorage } from './device';
import { removeKeysWithPrefix } from './memberStorage';
import { createQueryStorage, QUERY_KEY_PREFIX } from './queryStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query with `storedSchema` is saved on the phone, and restored if it still matches. */
    queryMeta: { storedSchema?: z.ZodType };
  }
}

const STALE_TIME_MS = 30 * SECOND_MS;
const MAX_STORED_AGE_MS = 180 * DAY_MS;

export interface QueryCache {
  client: QueryClient;
  removeMemberQueries: (memberId: string) => Promise<void>;
}

/** The key shared by all queries of `route`. A member's data is never read under another's id. */
export function getRouteKey(route: Route, memberId: string | undefined): QueryKey {
  return [route.access === 'guest' ? 'public' : memberId, route.path];
}

/** Each query has its own storage key, so opening a screen reads only what that screen shows. */
export function createQueryCache(storage: DeviceStorage): QueryCache {
  const persister = experimental_createQueryPersister({
    storage: createQueryStorage(storage),
    prefix: QUERY_KEY_PREFIX,
    maxAge: MAX_STORED_AGE_MS,
  });
  const restoringQueries = new WeakSet<object>();

  async function restoreQueryData(query: Query): Promise<unknown> {
    const schema = query.meta?.storedSchema;
    if (!schema || query.state.data !== undefined) {
      return undefined;
    }
    // Unreadable storage counts as a miss, so that the request is still made.
    const storedData = await persister.retrieveQuery(query.queryHash).catch(() => undefined);
    const stored = schema.safeParse(storedData);
    if (stored.success) {
      restoringQueries.add(query);
    }
    return stored.data;
  }

  // Requests fail rather than pause while offline, and are refetched on reconnection.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        persister: async (fetchData, context, query) =>
          (await restoreQueryData(query)) ?? fetchData(context),
      },
      // A pending mutation without an observer sets a timer every `gcTime`, so 0 would spin.
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });

  client.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    const query = event.query as Query;
    if (restoringQueries.delete(query)) {
      // Deferred, because the fetch that restored the data has not settled yet.
      setTimeout(() => void client.refetchQueries({ queryKey: query.queryKey, exact: true }), 0);
    } else if (query.meta?.storedSchema && !query.state.fetchMeta?.fetchMore) {
      // Later pages are never restored. A full disk costs only the offline copy.
      void Promise.allSettled([persister.persistQuery(query)]);
    }
  });

  async function removeMemberQueries(memberId: string): Promise<void> {
    client.removeQueries({ queryKey: [memberId] });
    await removeKeysWithPrefix(storage, `${QUERY_KEY_PREFIX}-["${memberId}"`);
  }

  return { client, removeMemberQueries };
}
