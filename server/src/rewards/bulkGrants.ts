import { sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { NewReward } from './rewards';

type SharedReward = Pick<
  Required<NewReward>,
  | 'title'
  | 'kind'
  | 'source'
  | 'valueCents'
  | 'isAutomatic'
  | 'imageKey'
  | 'expiresOn'
  | 'createdAt'
>;

/** Gives each member the same reward, in one statement. */
export async function grantRewardToMembers(
  transaction: Database,
  memberIds: string[],
  reward: SharedReward,
): Promise<void> {
  await sql`
    insert into reward (member_id, title, kind, source, value_cents, is_automatic, image_key,
      expires_on, created_at)
    select member_id, ${reward.title}, ${reward.kind}, ${reward.source}, ${reward.valueCents},
      ${reward.isAutomatic}, ${reward.imageKey}, ${reward.expiresOn}, ${reward.createdAt}
    from unnest(${memberIds}::uuid[]) as member_id
  `.execute(transaction);
}
