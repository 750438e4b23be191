import omit from 'lodash/omit.js';
import { z } from 'zod';

import { departmentSchema, productInputSchema, productSchema } from '../products';
import { defineResourceRoutes } from './resource';

const officeProductSchema = productSchema.omit({ image: true }).extend({
  alternateCodes: z.array(z.string()),
  tillLabels: z.array(z.string()),
});
export type OfficeProduct = z.infer<typeof officeProductSchema>;

const resourceRoutes = defineResourceRoutes({
  name: 'products',
  access: 'editor',
  record: officeProductSchema,
  input: productInputSchema,
  sortFields: ['name', 'code', 'department', 'priceCents'],
  filter: z.object({
    department: departmentSchema.optional(),
    status: z.enum(['onSale', 'archived']).optional(),
  }),
});

/** Receipts, lists and baskets name products, so a product is archived and never deleted. */
export const officeProductRoutes = omit(resourceRoutes, 'delete');
