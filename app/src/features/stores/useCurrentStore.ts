import { sortByDistance, type Store, storeRoutes } from '@punnet/domain/stores';
import { useMemo } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';
import { usePosition } from './usePosition';

/** The favourite store, else the nearest by position or postcode, else null. */
export function useCurrentStore(): Loadable<Store | null> {
  const member = useMember();
  const favouriteStoreId = member?.favouriteStoreId;
  const postcode = favouriteStoreId ? undefined : (member?.postcode ?? undefined);
  const { position, isLocating } = usePosition({ enabled: !favouriteStoreId });
  const { data, error, refetch } = useApiQuery(storeRoutes.listStores, { query: { postcode } });

  const store = useMemo(() => {
    if (!data) {
      return undefined;
    }
    if (favouriteStoreId) {
      return data.items.find(candidate => candidate.id === favouriteStoreId) ?? null;
    }
    const [firstStore] = position ? sortByDistance(data.items, position) : data.items;
    // Without a distance, the list is only in alphabetical order.
    if (firstStore?.distanceKm !== undefined) {
      return firstStore;
    }
    return isLocating ? undefined : null;
  }, [data, favouriteStoreId, position, isLocating]);

  return { data: store, error, refetch };
}
