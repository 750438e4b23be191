import { z } from 'zod';

import { storeInputSchema, storeSchema } from '../stores';
import { defineResourceRoutes } from './resource';

const officeStoreSchema = storeSchema.extend({ isArchived: z.boolean() });
export type OfficeStore = z.infer<typeof officeStoreSchema>;

export const officeStoreRoutes = defineResourceRoutes({
  name: 'stores',
  access: 'editor',
  record: officeStoreSchema,
  input: storeInputSchema.extend({ isArchived: z.boolean().default(false) }),
  sortFields: ['name', 'code', 'city'],
});
