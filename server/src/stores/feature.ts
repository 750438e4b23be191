import { sortByDistance, storeRoutes } from '@punnet/domain/stores';

import type { Feature } from '../platform/feature';
import { resolveLocation } from './postcodes';
import { listStores } from './stores';

export const storesFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(storeRoutes.listStores, async ({ query }) => {
      const stores = await listStores(context);
      const origin = await resolveLocation(context.db, query);
      return { items: origin ? sortByDistance(stores, origin) : stores };
    });
  },
};
