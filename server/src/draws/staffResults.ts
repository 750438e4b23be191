import type {
  DrawWinner,
  Entrant,
  ListPage,
  ListQuery,
  OfficeDrawEntry,
  PendingPrize,
} from '@punnet/domain/office';
import { type SelectQueryBuilder, sql } from 'kysely';

import { selectListPage } from '../office/listPages';
import { buildPrefixCondition } from '../office/prefixCondition';
import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';
import { expandBaskets } from './baskets';

const ENTRANT = sql<Entrant>`(
  select json_build_object('id', id, 'email', email) from member
  where id = draw_entry.member_id and deletion_requested_at is null
)`;

function selectCandidateEntries(
  db: Database,
): SelectQueryBuilder<DB, 'drawCandidate' | 'drawEntry', { id: string; ticketCode: string }> {
  return db
    .selectFrom('drawCandidate')
    .innerJoin('drawEntry', join =>
      join
        .onRef('drawEntry.drawId', '=', 'drawCandidate.drawId')
        .onRef('drawEntry.ticketCode', '=', 'drawCandidate.ticketCode'),
    )
    .select(['drawCandidate.id', 'drawCandidate.ticketCode']);
}

/** `q` is the start of a ticket code. */
export async function getEntryPage(
  db: Database,
  query: ListQuery & { drawId: string },
): Promise<ListPage<OfficeDrawEntry>> {
  const entries = db
    .selectFrom('drawEntry')
    .select(['id', 'ticketCode', 'source', 'createdAt', ENTRANT.as('member')])
    .where('drawId', '=', query.drawId)
    .where(buildPrefixCondition('ticketCode', query.q.toUpperCase()))
    .orderBy('ticketCode', query.order);
  const page = await selectListPage(entries, query);
  const items = page.items.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { ...page, items };
}

export async function listWinners(db: Database, drawId: string): Promise<DrawWinner[]> {
  const rows = await selectCandidateEntries(db)
    .leftJoin('store', 'store.id', 'drawCandidate.storeId')
    .leftJoin('reward', 'reward.id', 'drawCandidate.rewardId')
    .select(['rank', 'status', 'claimBy', 'store.name as storeName', ENTRANT.as('member')])
    .select(['reward.expiresOn as collectBy', 'reward.usedAt as collectedAt'])
    .where('drawCandidate.drawId', '=', drawId)
    .orderBy('rank')
    .execute();
  return rows.map(row => ({
    ...row,
    claimBy: row.claimBy?.toISOString() ?? null,
    collectedAt: row.collectedAt?.toISOString() ?? null,
  }));
}

/** The claimed prizes that can still be collected on `today`, by store and then oldest first. */
export async function listPendingPrizes(db: Database, today: string): Promise<PendingPrize[]> {
  const rows = await selectCandidateEntries(db)
    .innerJoin('draw', 'draw.id', 'drawCandidate.drawId')
    .innerJoin('store', 'store.id', 'drawCandidate.storeId')
    .innerJoin('reward', 'reward.id', 'drawCandidate.rewardId')
    .innerJoin('member', 'member.id', 'reward.memberId')
    .innerJoin('card', 'card.memberId', 'member.id')
    .select(({ fn }) => [
      'draw.prize',
      'store.id as storeId',
      'store.name as storeName',
      'reward.expiresOn as collectBy',
      sql<string>`right(card.number, 4)`.as('cardSuffix'),
      fn.coalesce('drawEntry.basket', 'draw.houseBasket').as('basket'),
    ])
    .where('reward.usedAt', 'is', null)
    .where('reward.expiresOn', '>=', today)
    .where('member.deletionRequestedAt', 'is', null)
    .orderBy('store.name')
    .orderBy('drawCandidate.claimedAt')
    .orderBy('drawCandidate.rank')
    .execute();
  return expandBaskets(db, rows);
}
