import { type ListedStore, sortByDistance, storeRoutes } from '@punnet/domain/stores';
import { useEffect, useMemo } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useDeviceValue, useRuntime } from '../../services/runtime';
import { useMember } from '../../services/useMember';
import { usePosition } from './usePosition';

/** Remembers `nearestStoreId` for the launches that have no position fix, as happens indoors. */
function useLastNearestStoreId(nearestStoreId: string | undefined): string | undefined {
  const { preferences } = useRuntime();
  useEffect(() => {
    if (nearestStoreId && nearestStoreId !== preferences.get().nearestStoreId) {
      void Promise.allSettled([preferences.set({ ...preferences.get(), nearestStoreId })]);
    }
  }, [preferences, nearestStoreId]);
  return useDeviceValue(preferences).nearestStoreId;
}

/** The store `storeId`, else the favourite, else the nearest by position or postcode, else null. */
export function useCurrentStore(storeId?: string): Loadable<ListedStore | null> {
  const member = useMember();
  const selectedStoreId = storeId ?? member?.favouriteStoreId;
  const postcode = selectedStoreId ? undefined : (member?.postcode ?? undefined);
  const { permission, position, isLocating } = usePosition({ enabled: !selectedStoreId });
  const { data, error, refetch } = useApiQuery(storeRoutes.listStores, { query: { postcode } });
  const nearestStore = useMemo(
    () => data && position && sortByDistance(data.items, position)[0],
    [data, position],
  );
  const lastNearestStoreId = useLastNearestStoreId(nearestStore?.id);

  function selectStore(stores: ListedStore[]): ListedStore | null | undefined {
    if (selectedStoreId) {
      return stores.find(({ id }) => id === selectedStoreId) ?? null;
    }
    const lastNearestStore =
      permission === 'granted' ? stores.find(({ id }) => id === lastNearestStoreId) : undefined;
    // The server gives distances, nearest first, only for a postcode that it knows.
    const postcodeStore = stores.find(({ distanceKm }) => distanceKm !== undefined);
    return nearestStore ?? lastNearestStore ?? postcodeStore ?? (isLocating ? undefined : null);
  }

  return { data: data && selectStore(data.items), error, refetch };
}
