import type { Database } from '../platform/database/connection';

/** Deletes a reward unless a till has spent it. Returns whether it did. */
export async function withdrawReward(transaction: Database, rewardId: string): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('reward')
    .where('id', '=', rewardId)
    .where('usedAt', 'is', null)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
