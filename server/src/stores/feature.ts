import { searchStores, sortByDistance, storeRoutes } from '@punnet/domain/stores';

import { getOfferSchedule } from '../offers/offerSchedule';
import type { Feature } from '../platform/feature';
import { findPlaces, resolveLocation } from './postcodes';
import { getStore, listStores } from './stores';

export const storesFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(storeRoutes.listStores, async ({ query: { q = '', ...location } }) => {
      const stores = await listStores(context);
      const origin = await resolveLocation(context.db, location);
      const places = q ? await findPlaces(context.db, q, stores) : [];
      const sortedStores = origin ? sortByDistance(stores, origin) : stores;
      const { items, isUnknownPlace } = searchStores(sortedStores, q, places[0]);
      const isUnknownPostcode = Boolean(location.postcode) && !origin;
      return { items, places, isUnknownPlace: q ? isUnknownPlace : isUnknownPostcode };
    });

    router.handle(storeRoutes.countStoreOffers, async ({ params }) => {
      const schedule = await getOfferSchedule(context, await getStore(context, params.id));
      return { count: schedule.currentOffers.length };
    });
  },
};
