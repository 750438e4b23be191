import { getImageSet } from '@punnet/domain/media';
import { getRewardStatus, type Reward, type RewardStatus } from '@punnet/domain/rewards';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { DB, Reward as RewardTable } from '../platform/database/schema.generated';
import { createNotFoundError } from '../platform/http/httpError';
import { createPage, type Page, PAGE_QUERY_LIMIT } from '../platform/http/paging';

export type NewReward = Omit<Insertable<RewardTable>, 'usedAt' | 'saleId'>;

interface RewardFilter {
  memberId: string;
  status?: RewardStatus;
}

const sortOrders = {
  available: { column: 'expiresOn', direction: 'asc' },
  used: { column: 'usedAt', direction: 'desc' },
  expired: { column: 'expiresOn', direction: 'desc' },
  all: { column: 'createdAt', direction: 'desc' },
} as const;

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

function selectRewards(
  db: Database,
  { memberId, status }: RewardFilter,
  today: string,
): SelectQueryBuilder<DB, 'reward', Selectable<RewardTable>> {
  const { column, direction } = sortOrders[status ?? 'all'];
  const query = db
    .selectFrom('reward')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy(column, direction)
    .orderBy('id', direction);

  switch (status) {
    case 'available':
      return query.where('usedAt', 'is', null).where('expiresOn', '>=', today);
    case 'expired':
      return query.where('usedAt', 'is', null).where('expiresOn', '<', today);
    case 'used':
      return query.where('usedAt', 'is not', null);
    case undefined:
      return query;
  }
}

/** The rewards that can be spent on `today`, soonest to expire first. */
export async function listAvailableRewards(
  db: Database,
  memberId: string,
  today: string,
): Promise<Reward[]> {
  const rows = await selectRewards(db, { memberId, status: 'available' }, today).execute();
  return rows.map(row => mapRewardRow(row, today));
}

export async function getRewardPage(
  db: Database,
  { cursor, ...filter }: RewardFilter & { cursor?: string },
  today: string,
): Promise<Page<Reward>> {
  const { column, direction } = sortOrders[filter.status ?? 'all'];
  const sortKey = sql`${sql.ref(column)}, id`;
  const rows = await selectRewards(db, filter, today)
    .$if(cursor !== undefined, query =>
      query.where(
        sql`(${sortKey})`,
        direction === 'asc' ? '>' : '<',
        sql`(select ${sortKey} from reward where id = ${cursor} and member_id = ${filter.memberId})`,
      ),
    )
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows.map(row => mapRewardRow(row, today)));
}

export async function getReward(
  db: Database,
  { memberId, rewardId }: { memberId: string; rewardId: string },
  today: string,
): Promise<Reward> {
  const row = await selectRewards(db, { memberId }, today)
    .where('id', '=', rewardId)
    .executeTakeFirst();
  if (!row) {
    throw createNotFoundError('reward');
  }
  return mapRewardRow(row, today);
}
