import { z } from 'zod';

import { createTextSchema, idSchema, MAX_CENTS, timestampInputSchema } from '../api';
import { cardNumberSchema } from '../card';
import { lineKindSchema } from '../receipts';

const MAX_LINE_COUNT = 1000;
const MAX_QUANTITY = 100_000;

const signedCentsSchema = z.int().min(-MAX_CENTS).max(MAX_CENTS);

/** Names a sale within its store. */
export const saleReferenceSchema = createTextSchema(100).min(1);

const tillLineSchema = z.object({
  kind: lineKindSchema.default('item'),
  code: createTextSchema(100).nullish(),
  label: createTextSchema(200).nullish(),
  qty: z.number().min(0, 'Send a refund as a negative amountCents.').max(MAX_QUANTITY),
  unit: createTextSchema(40).nullish(),
  unitCents: signedCentsSchema.nullish(),
  savedCents: signedCentsSchema.nullish(),
  /** What was paid, after `savedCents`. */
  amountCents: signedCentsSchema,
});
export type TillLine = z.infer<typeof tillLineSchema>;

/** Only the shape: the server checks the sum, date and card after it has ruled out a repeat. */
export const tillReceiptSchema = z.object({
  reference: saleReferenceSchema,
  cardNumber: cardNumberSchema,
  purchasedAt: timestampInputSchema,
  totalCents: signedCentsSchema,
  lines: z.array(tillLineSchema).min(1).max(MAX_LINE_COUNT),
});
export type TillReceipt = z.infer<typeof tillReceiptSchema>;

export const redemptionRequestSchema = z.object({
  scanId: idSchema,
  rewardId: idSchema,
  reference: saleReferenceSchema,
});
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;
