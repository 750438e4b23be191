import { getWeekStart } from '@punnet/domain/calendar';
import { isOfferValidOn, type Offer, offerRoutes } from '@punnet/domain/offers';
import type { Store } from '@punnet/domain/stores';
import { useEffect, useMemo, useRef } from 'react';

import type { Loadable } from '../../components/QueryView';
import { useApiCache, useApiQuery } from '../../services/apiQueries';
import { useChain } from '../../services/useChain';
import { useToday } from '../../services/useServerTime';
import { useCurrentStore } from '../stores/useCurrentStore';

export interface CurrentOffers {
  /** Null, with no offers, when the member has yet to choose one. */
  store: Store | null;
  offers: Offer[];
}

const NO_STORE: CurrentOffers = { store: null, offers: [] };

function useRefetchOnNewWeek(today: string): void {
  const apiCache = useApiCache();
  const weekStart = getWeekStart(today);
  const previousWeekStart = useRef(weekStart);

  useEffect(() => {
    if (previousWeekStart.current !== weekStart) {
      previousWeekStart.current = weekStart;
      void apiCache.invalidate(offerRoutes.listOfferSchedule);
    }
  }, [apiCache, weekStart]);
}

/**
 * Today's offers in the store `storeId`, by default the member's. The phone holds two weeks, so the
 * week turns offline too.
 */
export function useCurrentOffers(storeId?: string): Loadable<CurrentOffers> {
  const chain = useChain();
  const storeQuery = useCurrentStore(storeId);
  const store = storeQuery.data;
  const today = useToday(store?.timeZone ?? chain.timeZone);
  const scheduleQuery = useApiQuery(
    offerRoutes.listOfferSchedule,
    { params: { id: store?.id ?? '' } },
    { enabled: Boolean(store) },
  );
  const schedule = scheduleQuery.data;
  useRefetchOnNewWeek(today);

  const data = useMemo(() => {
    if (store === null) {
      return NO_STORE;
    }
    if (!store || !schedule) {
      return undefined;
    }
    return { store, offers: schedule.items.filter(offer => isOfferValidOn(offer, today)) };
  }, [store, schedule, today]);

  const { error, refetch } = store ? scheduleQuery : storeQuery;
  return { data, error, refetch };
}
