import { z } from 'zod';

import { dateSchema, defineRoute, idSchema } from '../api';
import { offerInputSchema, offerSchema } from '../offers';
import { defineResourceRoutes } from './resource';

const officeOfferSchema = offerSchema.omit({ product: true }).extend({
  productCode: z.string(),
  productName: z.string(),
  productUnit: offerSchema.shape.product.shape.unit,
  imageKey: z.string().nullable(),
  isProductArchived: z.boolean(),
  storeNames: z.array(z.string()),
});
export type OfficeOffer = z.infer<typeof officeOfferSchema>;

// `week` is any date of a week that runs from Monday to Sunday.
export const officeOfferRoutes = {
  ...defineResourceRoutes({
    name: 'offers',
    access: 'editor',
    record: officeOfferSchema,
    input: offerInputSchema,
    sortFields: ['title', 'priceCents', 'discountPct', 'validFrom'],
    filter: z.object({ week: dateSchema.optional(), storeId: idSchema.optional() }),
  }),
  copyPreviousWeek: defineRoute({
    method: 'POST',
    path: '/office/api/offers/copies',
    access: 'editor',
    summary: 'Repeat in a week the offers that started in the week before it',
    body: z.object({ week: dateSchema }),
    response: z.object({ copiedCount: z.int(), skippedCount: z.int() }),
  }),
};
