import { getRewardStatus, type Reward } from '@punnet/domain/rewards';
import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { Reward as RewardTable } from '../platform/database/schema.generated';
import { getImageSet } from '../platform/media/mediaPaths';

export type NewReward = Omit<Insertable<RewardTable>, 'usedAt'>;

export function mapRewardRow(row: Selectable<RewardTable>, today: string): Reward {
  const validity = { expiresAt: row.expiresOn, usedAt: row.usedAt?.toISOString() ?? null };
  return {
    ...row,
    ...validity,
    status: getRewardStatus(validity, today),
    image: getImageSet(row.imageKey),
  };
}

/** Returns the new reward's id. */
export async function grantReward(transaction: Database, reward: NewReward): Promise<string> {
  const { id } = await transaction
    .insertInto('reward')
    .values(reward)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The rewards that can be spent on `today`, soonest to expire first. */
export async function listAvailableRewards(
  db: Database,
  memberId: string,
  today: string,
): Promise<Reward[]> {
  const rows = await db
    .selectFrom('reward')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('usedAt', 'is', null)
    .where('expiresOn', '>=', today)
    .orderBy('expiresOn')
    .execute();
  return rows.map(row => mapRewardRow(row, today));
}
