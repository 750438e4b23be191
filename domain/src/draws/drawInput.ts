import { z } from 'zod';

import { centsSchema, createTextSchema, timestampInputSchema } from '../api';
import { imageKeySchema } from '../media';
import {
  basketProductIdsSchema,
  drawKindSchema,
  MAX_SLOT_COUNT,
  MAX_WINNER_COUNT,
} from './schemas';

/** The terms that an editor sets. */
export const drawInputSchema = z
  .object({
    kind: drawKindSchema,
    prize: createTextSchema(80).min(1, 'Name the prize.'),
    description: createTextSchema(500),
    imageKey: imageKeySchema.nullable(),
    opensAt: timestampInputSchema,
    closesAt: timestampInputSchema,
    winnerCount: z.int().min(1).max(MAX_WINNER_COUNT),
    minimumAge: z.int().min(1).max(99),
    promoter: createTextSchema(200).min(1, 'Name the promoter.'),
    contest: z
      .object({
        slotCount: z.int().min(1).max(MAX_SLOT_COUNT),
        valueLimitCents: centsSchema.min(1),
        houseProductIds: basketProductIdsSchema,
      })
      .nullable(),
  })
  .refine(draw => Date.parse(draw.opensAt) < Date.parse(draw.closesAt), {
    path: ['closesAt'],
    message: 'Close the draw after it opens.',
  })
  .refine(draw => (draw.kind === 'basket') === (draw.contest !== null), {
    path: ['contest'],
    message: 'A basket contest needs a basket, and a weekly draw has none.',
  });
export type DrawInput = z.infer<typeof drawInputSchema>;
