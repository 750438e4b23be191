import { z } from 'zod';

import { centsSchema, idSchema, timestampSchema } from '../api';
import { imageSchema } from '../media';
import { productSummarySchema } from '../products';

export const MAX_SLOT_COUNT = 12;
export const MAX_WINNER_COUNT = 100;

export const drawKindSchema = z.enum(['weekly', 'basket']);
export type DrawKind = z.infer<typeof drawKindSchema>;

const drawStatusSchema = z.enum(['upcoming', 'open', 'closed', 'drawn']);
export type DrawStatus = z.infer<typeof drawStatusSchema>;

export const basketProductIdsSchema = z
  .array(idSchema.toLowerCase())
  .min(1, 'Pick at least one product.')
  .max(MAX_SLOT_COUNT, 'That’s more products than a basket holds.')
  .refine(ids => new Set(ids).size === ids.length, 'Pick each product only once.');

/** A product, with the portion and value that it had when the basket was saved. */
const basketItemSchema = productSummarySchema.extend({
  portionLabel: z.string(),
  portionValueCents: centsSchema,
});
export type BasketItem = z.infer<typeof basketItemSchema>;

const contestSchema = z.object({
  slotCount: z.int(),
  valueLimitCents: centsSchema,
  houseBasket: z.array(basketItemSchema),
});
export type Contest = z.infer<typeof contestSchema>;

export const drawSchema = z.object({
  id: idSchema,
  kind: drawKindSchema,
  prize: z.string(),
  description: z.string(),
  imageKey: z.string().nullable(),
  image: imageSchema.nullable(),
  opensAt: timestampSchema,
  closesAt: timestampSchema,
  drawnAt: timestampSchema.nullable(),
  status: drawStatusSchema,
  entryCount: z.int(),
  winnerCount: z.int(),
  minimumAge: z.int(),
  promoter: z.string(),
  /** Null for a weekly draw. */
  contest: contestSchema.nullable(),
  /** Null until the draw opens. */
  seedHash: z.string().nullable(),
  /** Null until it is drawn. */
  seed: z.string().nullable(),
});
export type Draw = z.infer<typeof drawSchema>;

const entryOutcomeSchema = z.enum([
  'pending',
  'lost',
  'offered',
  'claimed',
  'collected',
  'expired',
  'lapsed',
  'forfeited',
]);
export type EntryOutcome = z.infer<typeof entryOutcomeSchema>;

export const drawEntrySchema = z.object({
  drawId: idSchema,
  ticketCode: z.string(),
  source: z.enum(['manual', 'quiz']),
  createdAt: timestampSchema,
  /** Empty in a weekly draw. */
  basket: z.array(basketItemSchema),
  isHouseBasket: z.boolean(),
  /** Null until the draw. */
  won: z.boolean().nullable(),
  outcome: entryOutcomeSchema,
  claimBy: timestampSchema.nullable(),
  storeName: z.string().nullable(),
  rewardId: idSchema.nullable(),
});
export type DrawEntry = z.infer<typeof drawEntrySchema>;

/** The first line of a published record. Each later line is one ticket code. */
export const recordHeaderSchema = z.object({
  drawId: idSchema,
  seedHash: z.string(),
  seed: z.string(),
  entryCount: z.int().min(0),
  winnerCount: z.int().min(1).max(MAX_WINNER_COUNT),
  winners: z.array(z.string()),
  reserves: z.array(z.string()),
});
export type RecordHeader = z.infer<typeof recordHeaderSchema>;
