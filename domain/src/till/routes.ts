import { z } from 'zod';

import { centsSchema, createCollectionSchema, dateSchema, defineRoute, idSchema } from '../api';
import { cardNumberSchema, cardTokenSchema } from '../card';
import { rewardSchema } from '../rewards';

export const tillRoutes = {
  validateCard: defineRoute({
    method: 'POST',
    path: '/card/validate',
    access: 'till',
    summary: 'Check a scanned QR code',
    body: z.object({ token: cardTokenSchema }),
    response: z.object({
      scanId: idSchema,
      cardNumber: cardNumberSchema,
      firstName: z.string(),
      points: z.int(),
      rewards: z.array(rewardSchema),
    }),
  }),
  listMemberPrices: defineRoute({
    method: 'GET',
    path: '/till/offers',
    access: 'till',
    summary: "List the store's member prices for this week and next",
    response: createCollectionSchema(
      z.object({
        code: z.string(),
        priceCents: centsSchema,
        validFrom: dateSchema,
        validTo: dateSchema,
      }),
    ),
  }),
};
