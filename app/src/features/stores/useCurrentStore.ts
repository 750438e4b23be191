import { sortByDistance, type Store, storeRoutes } from '@punnet/domain/stores';
import { useMemo } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';
import { usePosition } from './usePosition';

/** The store `storeId`, else the favourite, else the nearest by position or postcode, else null. */
export function useCurrentStore(storeId?: string): Loadable<Store | null> {
  const member = useMember();
  const selectedStoreId = storeId ?? member?.favouriteStoreId;
  const postcode = selectedStoreId ? undefined : (member?.postcode ?? undefined);
  const { position, isLocating } = usePosition({ enabled: !selectedStoreId });
  const { data, error, refetch } = useApiQuery(storeRoutes.listStores, { query: { postcode } });

  const store = useMemo(() => {
    if (!data) {
      return undefined;
    }
    if (selectedStoreId) {
      return data.items.find(candidate => candidate.id === selectedStoreId) ?? null;
    }
    const [firstStore] = position ? sortByDistance(data.items, position) : data.items;
    // Without a distance, the list is only in alphabetical order.
    if (firstStore?.distanceKm !== undefined) {
      return firstStore;
    }
    return isLocating ? undefined : null;
  }, [data, selectedStoreId, position, isLocating]);

  return { data: store, error, refetch };
}
