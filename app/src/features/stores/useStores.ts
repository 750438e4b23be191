import { type ListedStore, sortByDistance, storeRoutes } from '@punnet/domain/stores';
import { useMemo } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { usePosition } from './usePosition';

/** Every store, nearest first where location is allowed. The position never leaves the phone. */
export function useStores(): Loadable<ListedStore[]> {
  const { data, error, refetch } = useApiQuery(storeRoutes.listStores, { query: {} });
  const { position } = usePosition();
  const stores = useMemo(
    () => (data && position ? sortByDistance(data.items, position) : data?.items),
    [data, position],
  );
  return { data: stores, error, refetch };
}

/** Null for an unknown `storeId`. */
export function useStore(storeId: string): Loadable<ListedStore | null> {
  const { data: stores, error, refetch } = useStores();
  return { data: stores && (stores.find(store => store.id === storeId) ?? null), error, refetch };
}
