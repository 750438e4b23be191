import { z } from 'zod';

import { centsInputSchema, createRequiredTextSchema, dateInputSchema } from '../forms';

/** An offer as an editor enters it, in a form or a spreadsheet. */
export const offerInputSchema = z
  .object({
    productId: z.uuid('Choose a product.'),
    title: createRequiredTextSchema(120, 'Enter the offer’s title.'),
    priceCents: centsInputSchema,
    regularPriceCents: centsInputSchema,
    validFrom: dateInputSchema,
    validTo: dateInputSchema,
    /** Empty for an offer that runs in every store. */
    storeIds: z.array(z.uuid('Choose a store.')).max(2000, 'Choose at most 2,000 stores.'),
  })
  .refine(offer => offer.priceCents < offer.regularPriceCents, {
    path: ['priceCents'],
    message: 'The offer price must be lower than the regular price.',
  })
  .refine(offer => offer.validFrom <= offer.validTo, {
    path: ['validTo'],
    message: 'The last day can’t be before the first day.',
  });
export type OfferInput = z.infer<typeof offerInputSchema>;
