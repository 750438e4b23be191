import { filterOffers, offerRoutes } from '@punnet/domain/offers';

import type { Feature } from '../platform/feature';
import { getStore } from '../stores/stores';
import { getOfferSchedule } from './offerSchedule';
import { selectOfferStore } from './offerStore';

export const offersFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(offerRoutes.listOffers, async ({ caller, query }) => {
      const store = await selectOfferStore(context, caller, query);
      if (!store) {
        return { storeId: null, items: [] };
      }
      const schedule = await getOfferSchedule(context, store);
      if (query.department || query.q) {
        return { storeId: store.id, items: filterOffers(schedule.currentOffers, query) };
      }
      return schedule.getCurrentResponse();
    });

    router.handle(offerRoutes.listOfferSchedule, async ({ params }) => {
      const schedule = await getOfferSchedule(context, await getStore(context, params.id));
      return schedule.getScheduleResponse();
    });
  },
};
