import { z } from 'zod';

import { createCollectionSchema, defineRoute } from '../api';
import { pointsEntrySchema } from './schemas';

const entryCursorSchema = z.string().regex(/^\d{1,15}$/, 'Send the nextCursor of the last page.');

export const pointsRoutes = {
  listPointsEntries: defineRoute({
    method: 'GET',
    path: '/points',
    access: 'member',
    summary: 'Get the points balance and the entries that add up to it, newest first',
    query: z.object({ cursor: entryCursorSchema.optional() }),
    response: createCollectionSchema(pointsEntrySchema).extend({
      points: z.int(),
      /** Paid for goods, and counted towards the next point. */
      carriedCents: z.int(),
    }),
  }),
};
