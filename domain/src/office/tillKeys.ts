import { z } from 'zod';

import { defineRoute, emptySchema, idParamsSchema, idSchema, timestampSchema } from '../api';
import { defineListRoute } from './resource';

const tillKeySchema = z.object({
  id: idSchema,
  storeName: z.string(),
  keySuffix: z.string(),
  createdAt: timestampSchema,
});
export type TillKey = z.infer<typeof tillKeySchema>;

export const officeTillKeyRoutes = {
  list: defineListRoute({
    name: 'till-keys',
    access: 'admin',
    record: tillKeySchema,
    sortFields: ['storeName', 'createdAt'],
  }),
  create: defineRoute({
    method: 'POST',
    path: '/office/api/till-keys',
    access: 'admin',
    summary: 'Create a till key. Only this response holds it',
    body: z.object({ storeId: z.uuid('Choose a store.') }),
    response: z.object({ key: z.string() }),
    status: 201,
  }),
  revoke: defineRoute({
    method: 'DELETE',
    path: '/office/api/till-keys/:id',
    access: 'admin',
    summary: 'Revoke a till key',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
