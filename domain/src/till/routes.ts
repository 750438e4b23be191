import { z } from 'zod';

import {
  centsSchema,
  createCollectionSchema,
  dateSchema,
  defineRoute,
  emptySchema,
  idSchema,
} from '../api';
import { cardNumberSchema } from '../card';
import { rewardSchema } from '../rewards';
import { redemptionRequestSchema, saleReferenceSchema, tillReceiptSchema } from './schemas';

/** The most characters that any QR code holds. A till sends whatever it has scanned. */
const MAX_QR_CODE_LENGTH = 7089;

export const tillRoutes = {
  validateCard: defineRoute({
    method: 'POST',
    path: '/card/validate',
    access: 'till',
    summary: 'Check a scanned QR code',
    body: z.object({ token: z.string().trim().max(MAX_QR_CODE_LENGTH) }),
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
  redeemReward: defineRoute({
    method: 'POST',
    path: '/till/redemptions',
    access: 'till',
    summary: 'Spend a reward on a sale. A repeat for the same sale gets 200',
    body: redemptionRequestSchema,
    response: rewardSchema,
    status: 201,
  }),
  cancelSale: defineRoute({
    method: 'DELETE',
    path: '/till/redemptions/:reference',
    access: 'till',
    summary: "Give back a cancelled sale's rewards, and refuse any more for it",
    params: z.object({ reference: saleReferenceSchema }),
    response: emptySchema,
  }),
  postReceipt: defineRoute({
    method: 'POST',
    path: '/till/receipts',
    access: 'till',
    summary: 'Post a sale or a refund. A repeat gets 200 and the same response',
    body: tillReceiptSchema,
    bodyLimitBytes: 1024 * 1024,
    response: z.object({ id: idSchema, pointsEarned: z.int() }),
    status: 201,
  }),
};
