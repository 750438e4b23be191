import { storeInputSchema, storeSchema } from '../stores';
import { defineResourceRoutes } from './resource';

export const officeStoreRoutes = defineResourceRoutes({
  name: 'stores',
  access: 'editor',
  record: storeSchema,
  input: storeInputSchema,
  sortFields: ['name', 'code', 'city'],
});
