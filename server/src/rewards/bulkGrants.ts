import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { NewReward } from './rewards';

export type SharedReward = Pick<
  Required<NewReward>,
  | 'title'
  | 'kind'
  | 'source'
  | 'valueCents'
  | 'isAutomatic'
  | 'imageKey'
  | 'expiresOn'
  | 'createdAt'
> &
  Pick<NewReward, 'pointsCost'>;

/** A statement that gives `reward` once for each row of `members`, which has a member_id column. */
export function buildRewardInsert(
  reward: SharedReward,
  members: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    insert into reward (member_id, title, kind, source, value_cents, is_automatic, image_key,
      points_cost, expires_on, created_at)
    select member_id, ${reward.title}, ${reward.kind}, ${reward.source}, ${reward.valueCents},
      ${reward.isAutomatic}, ${reward.imageKey}, ${reward.pointsCost ?? null}, ${reward.expiresOn},
      ${reward.createdAt}
    from ${members}`;
}

/** Gives each member the same reward, in one statement. */
export async function grantRewardToMembers(
  transaction: Database,
  memberIds: string[],
  reward: SharedReward,
): Promise<void> {
  const members = sql`unnest(${memberIds}::uuid[]) as member_id`;
  await buildRewardInsert(reward, members).execute(transaction);
}
