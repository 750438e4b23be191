import { z } from 'zod';

import { createCollectionSchema, defineRoute } from '../api';
import { listItemSchema, MAX_SYNCED_ITEMS, sentListItemSchema } from './schemas';

const MAX_ITEM_BYTES = 2048;

export const listRoutes = {
  syncList: defineRoute({
    method: 'PUT',
    path: '/list',
    access: 'member',
    summary: 'Merge items into the shopping list, and get the merged list',
    body: z.object({
      items: z
        .array(sentListItemSchema)
        .max(MAX_SYNCED_ITEMS, `Send at most ${MAX_SYNCED_ITEMS} items at a time.`),
    }),
    bodyLimitBytes: MAX_SYNCED_ITEMS * MAX_ITEM_BYTES,
    response: createCollectionSchema(listItemSchema),
  }),
};
