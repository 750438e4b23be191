import { getLocalDate } from '@punnet/domain/calendar';
import type { ReceiptSummary } from '@punnet/domain/receipts';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { DB, Receipt as ReceiptTable } from '../platform/database/schema.generated';
import { createPage, type Page, PAGE_QUERY_LIMIT } from '../platform/http/paging';
import { buildSearchConditions } from './receiptSearch';

type ReceiptRow = Selectable<ReceiptTable> & { storeName: string; timeZone: string };

export function selectMemberReceipts(
  db: Database,
  memberId: string,
): SelectQueryBuilder<DB, 'receipt' | 'store', ReceiptRow> {
  return db
    .selectFrom('receipt')
    .innerJoin('store', 'store.id', 'receipt.storeId')
    .selectAll('receipt')
    .select(['store.name as storeName', 'store.timeZone'])
    .where('receipt.memberId', '=', memberId);
}

export function mapReceiptRow(row: ReceiptRow): ReceiptSummary {
  return {
    ...row,
    purchasedAt: row.purchasedAt.toISOString(),
    purchasedOn: getLocalDate(row.purchasedAt, row.timeZone),
    receivedAt: row.receivedAt.toISOString(),
  };
}

export async function getReceiptPage(
  context: ServerContext,
  memberId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<ReceiptSummary>> {
  const searchConditions = q ? await buildSearchConditions(context, q) : [];
  const rows = await selectMemberReceipts(context.db, memberId)
    .where(eb => eb.and(searchConditions))
    .$if(cursor !== undefined, query =>
      query.where(
        sql`(receipt.purchased_at, receipt.id)`,
        '<',
        sql`(select purchased_at, id from receipt where id = ${cursor} and member_id = ${memberId})`,
      ),
    )
    .orderBy('receipt.purchasedAt', 'desc')
    .orderBy('receipt.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows.map(mapReceiptRow));
}

export async function findLatestReceipt(
  db: Database,
  memberId: string,
): Promise<ReceiptSummary | null> {
  const row = await selectMemberReceipts(db, memberId)
    .orderBy('receipt.receivedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? mapReceiptRow(row) : null;
}
