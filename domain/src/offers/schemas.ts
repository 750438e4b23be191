import { z } from 'zod';

import { centsSchema, dateSchema, idSchema } from '../api';
import { departmentSchema, productSummarySchema } from '../products';

export const offerSchema = z.object({
  id: idSchema,
  productId: idSchema,
  title: z.string(),
  priceCents: centsSchema,
  regularPriceCents: centsSchema,
  discountPct: z.int(),
  department: departmentSchema,
  validFrom: dateSchema,
  validTo: dateSchema,
  /** Empty for an offer that runs in every store. */
  storeIds: z.array(idSchema),
  product: productSummarySchema.extend({ description: z.string() }),
});
export type Offer = z.infer<typeof offerSchema>;
