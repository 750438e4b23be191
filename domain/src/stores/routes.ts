import { z } from 'zod';

import { createCollectionSchema, defineRoute, idParamsSchema, searchTextSchema } from '../api';
import { listedStoreSchema, locationQuerySchema, placeSchema } from './schemas';

export const storeRoutes = {
  listStores: defineRoute({
    method: 'GET',
    path: '/stores',
    access: 'guest',
    summary: 'List the stores, nearest first to a position, a postcode, or the place named in q',
    query: locationQuerySchema.safeExtend({ q: searchTextSchema.optional() }),
    response: createCollectionSchema(listedStoreSchema).extend({
      /** What `q` may mean, likeliest first. Distances are from the first. */
      places: z.array(placeSchema),
      /** True if `q`, or `postcode` when there is no `q`, matches nothing. */
      isUnknownPlace: z.boolean(),
    }),
  }),
  countStoreOffers: defineRoute({
    method: 'GET',
    path: '/stores/:id/offer-count',
    access: 'guest',
    summary: "Count today's member offers in a store",
    params: idParamsSchema,
    response: z.object({ count: z.int() }),
  }),
};
