import { hash } from 'node:crypto';

import { getGoodsCents, getLineSavedCents } from '@punnet/domain/receipts';
import { normalizeSearchText } from '@punnet/domain/search';
import type { TillLine, TillReceipt } from '@punnet/domain/till';
import { sql } from 'kysely';
import map from 'lodash/map.js';
import sumBy from 'lodash/sumBy.js';
import { v7 as createTimeOrderedUuid } from 'uuid';

import type { ServerContext } from '../platform/context';
import { buildBatchArray } from '../platform/database/batchedQuery';
import type { Database } from '../platform/database/connection';
import { buildEarningCte, RECEIPT_POINTS_CHANGE_CTE } from '../points/earning';
import { buildLedgerCtes } from '../points/ledger';

export interface NewReceipt extends Omit<TillReceipt, 'lines' | 'purchasedAt'> {
  id: string;
  storeId: string;
  purchasedAt: Date;
  goodsCents: number;
  savedCents: number;
  itemCount: number;
  /** Rows of receipt_line, as a JSON array. */
  linesJson: string;
  contentHash: Buffer;
}

export interface InsertedReceipt {
  id: string;
  cardId: string;
  pointsEarned: number;
}

function buildLineRow(line: TillLine, position: number): object {
  const label = line.label ?? '';
  return {
    position,
    kind: line.kind,
    qty: line.qty,
    unit_cents: line.unitCents ?? null,
    saved_cents: getLineSavedCents(line),
    amount_cents: line.amountCents,
    unit: line.unit || null,
    code: line.code || null,
    label,
    search_label: normalizeSearchText(label),
  };
}

export function buildNewReceipt(storeId: string, { lines, ...header }: TillReceipt): NewReceipt {
  const purchasedAt = new Date(header.purchasedAt);
  const linesJson = JSON.stringify(lines.map(buildLineRow));
  const content = [header.cardNumber, purchasedAt.getTime(), header.totalCents, linesJson].join();
  return {
    ...header,
    // Ordered by time, so that new rows share the last pages of the indexes on this id.
    id: createTimeOrderedUuid(),
    storeId,
    purchasedAt,
    goodsCents: getGoodsCents(lines),
    savedCents: sumBy(lines, getLineSavedCents),
    itemCount: lines.filter(line => line.kind === 'item').length,
    linesJson,
    contentHash: hash('sha256', content, 'buffer'),
  };
}

function buildReceiptRow(receipt: NewReceipt): object {
  return {
    id: receipt.id,
    store_id: receipt.storeId,
    reference: receipt.reference,
    content_hash: `\\x${receipt.contentHash.toString('hex')}`,
    purchased_at: receipt.purchasedAt,
    total_cents: receipt.totalCents,
    goods_cents: receipt.goodsCents,
    saved_cents: receipt.savedCents,
    item_count: receipt.itemCount,
  };
}

/**
 * Stores receipts, their lines and their points in one statement. It leaves a receipt out, with an
 * undefined result, if its reference exists, or its card is unusable, busy or has another of
 * `receipts`. Unless `willCoverDebt`, it also leaves out one whose card would be in debt.
 */
export async function insertReceipts(
  context: ServerContext,
  db: Database,
  receipts: readonly NewReceipt[],
  { willCoverDebt }: { willCoverDebt: boolean },
): Promise<(InsertedReceipt | undefined)[]> {
  const { clock, settings } = context;
  // JSON arrays, because pg is slow to escape JSON as the elements of an SQL array.
  const receiptsJson = JSON.stringify(receipts.map(buildReceiptRow));
  const linesJson = `[${map(receipts, 'linesJson').join()}]`;
  const cardNumbers = buildBatchArray(map(receipts, 'cardNumber'), 'text');

  const { rows } = await sql<InsertedReceipt>`
    with sale as (
      select receipt.*, card_number, lines
      from rows from (
          json_array_elements(${receiptsJson}), unnest(${cardNumbers}), json_array_elements(${linesJson})
        ) as input (receipt_row, card_number, lines),
        json_populate_record(null::receipt, receipt_row) as receipt
    ),
    ${buildEarningCte(settings.chain.centsPerPoint)},
    new_receipt as (
      insert into receipt (id, member_id, points_earned, store_id, reference, content_hash,
        purchased_at, received_at, total_cents, goods_cents, saved_cents, item_count)
      select id, earning.member_id, earning.points_earned, store_id, reference, content_hash,
        purchased_at, ${clock.now()}, total_cents, goods_cents, saved_cents, item_count
      from sale join earning on earning.receipt_id = sale.id
      -- With a parameter here, PostgreSQL would plan the statement again for every batch.
      where ${sql.lit(willCoverDebt)} or new_balance >= 0
      -- Concurrent statements that share references cannot deadlock in this order.
      order by store_id, reference
      on conflict (store_id, reference) do nothing
      returning id
    ),
    new_lines as (
      insert into receipt_line (receipt_id, position, kind, qty, unit_cents, saved_cents,
        amount_cents, unit, code, label, search_label)
      select id, position, kind, qty, unit_cents, line.saved_cents,
        amount_cents, unit, code, label, search_label
      from new_receipt join sale using (id), json_populate_recordset(null::receipt_line, lines) line
    ),
    ${RECEIPT_POINTS_CHANGE_CTE},
    ${buildLedgerCtes(context)}
    select receipt_id as id, card_id, points as points_earned from points_change
  `.execute(db);
  return receipts.map(({ id }) => rows.find(row => row.id === id));
}
