import type { PointsEntry } from '@punnet/domain/points';
import type { NotNull } from 'kysely';

import type { Database } from '../platform/database/connection';

/** Newest first. `cursor` is the id of the entry to continue after. */
export async function listPointsEntries(
  db: Database,
  memberId: string,
  { cursor, limit }: { cursor?: string; limit?: number } = {},
): Promise<PointsEntry[]> {
  const rows = await db
    .selectFrom('pointsEntry as entry')
    .leftJoin('receipt', 'receipt.id', 'entry.receiptId')
    .leftJoin('store', 'store.id', 'receipt.storeId')
    .select(['entry.id', 'kind', 'points', 'receiptId', 'goodsCents', 'entry.createdAt'])
    .select(eb => eb.fn.coalesce('store.name', 'entry.note').as('subject'))
    .$narrowType<{ subject: NotNull }>()
    .where('cardId', '=', db.selectFrom('card').select('id').where('memberId', '=', memberId))
    .$if(cursor !== undefined, query => query.where('entry.id', '<', Number(cursor)))
    .orderBy('entry.id', 'desc')
    .limit(limit ?? null)
    .execute();
  return rows.map(row => ({ ...row, id: String(row.id), createdAt: row.createdAt.toISOString() }));
}

export function getBalance(
  db: Database,
  memberId: string,
): Promise<{ points: number; carriedCents: number }> {
  return db
    .selectFrom('card')
    .select(['points', 'carriedCents'])
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
}
