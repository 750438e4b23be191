import { z } from 'zod';

import { centsSchema, dateSchema, idSchema, timestampSchema } from '../api';
import { imageSchema } from '../media';

export const rewardKindSchema = z.enum(['gift', 'voucher', 'discount']);
export type RewardKind = z.infer<typeof rewardKindSchema>;

export const rewardSourceSchema = z.enum(['loyalty', 'quiz', 'game', 'draw']);
export type RewardSource = z.infer<typeof rewardSourceSchema>;

export const rewardStatusSchema = z.enum(['available', 'used', 'expired']);
export type RewardStatus = z.infer<typeof rewardStatusSchema>;

export const rewardSchema = z.object({
  id: idSchema,
  title: z.string(),
  kind: rewardKindSchema,
  valueCents: centsSchema.nullable(),
  status: rewardStatusSchema,
  /** The last day of validity, in the chain's time zone. */
  expiresAt: dateSchema,
  source: rewardSourceSchema,
  /** Whether the till applies the reward without being asked. */
  isAutomatic: z.boolean(),
  /** What the till hands over, one line an item, such as the products of a prize basket. */
  contents: z.array(z.string()),
  /** The store that holds a prize. Null for a reward that any store gives. */
  storeName: z.string().nullable(),
  image: imageSchema.nullable(),
  usedAt: timestampSchema.nullable(),
});
export type Reward = z.infer<typeof rewardSchema>;

export function getRewardStatus(
  reward: Pick<Reward, 'usedAt' | 'expiresAt'>,
  today: string,
): RewardStatus {
  if (reward.usedAt) {
    return 'used';
  }
  return reward.expiresAt < today ? 'expired' : 'available';
}
