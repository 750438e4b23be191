import { z } from 'zod';

import { idSchema, timestampSchema } from '../api';

export const pointsEntrySchema = z.object({
  id: z.string(),
  /** A `voucher` spends points, and a `withdrawal` takes a voucher back and returns them. */
  kind: z.enum(['receipt', 'voucher', 'withdrawal', 'adjustment']),
  points: z.int(),
  /** The receipt's store, the voucher's title, or the reason for the adjustment. */
  subject: z.string(),
  receiptId: idSchema.nullable(),
  /** What the receipt paid for goods. */
  goodsCents: z.int().nullable(),
  createdAt: timestampSchema,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
