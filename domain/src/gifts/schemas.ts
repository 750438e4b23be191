import { z } from 'zod';

import { dateSchema, idSchema } from '../api';

export const giftTriggerSchema = z.enum(
  ['firstPurchase', 'anniversary', 'date'],
  'Choose when the gift is given.',
);
export type GiftTrigger = z.infer<typeof giftTriggerSchema>;

export const upcomingGiftSchema = z.object({
  /** The campaign's id. */
  id: idSchema,
  name: z.string(),
  trigger: giftTriggerSchema,
  /** Null for a gift that comes with the first purchase. */
  date: dateSchema.nullable(),
});
export type UpcomingGift = z.infer<typeof upcomingGiftSchema>;
