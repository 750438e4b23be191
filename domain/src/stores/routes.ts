import { z } from 'zod';

import { createCollectionSchema, defineRoute } from '../api';
import { locationQuerySchema, storeSchema } from './schemas';

export const storeRoutes = {
  listStores: defineRoute({
    method: 'GET',
    path: '/stores',
    access: 'guest',
    summary: 'List the stores, nearest first when given a position or a known postcode',
    query: locationQuerySchema,
    response: createCollectionSchema(storeSchema.extend({ distanceKm: z.number().optional() })),
  }),
};
