import { hash } from 'node:crypto';

import { getGoodsCents, getLineSavedCents } from '@punnet/domain/receipts';
import { normalizeSearchText } from '@punnet/domain/search';
import type { TillLine, TillReceipt } from '@punnet/domain/till';
import { sql } from 'kysely';
import sumBy from 'lodash/sumBy.js';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { buildEarningCte, RECORD_EARNING_CTES } from '../points/earning';

export interface NewReceipt extends Omit<TillReceipt, 'lines' | 'purchasedAt'> {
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
    storeId,
    purchasedAt,
    goodsCents: getGoodsCents(lines),
    savedCents: sumBy(lines, getLineSavedCents),
    itemCount: lines.filter(line => line.kind === 'item').length,
    linesJson,
    contentHash: hash('sha256', content, 'buffer'),
  };
}

/**
 * Stores a receipt, its lines and its points in one statement. It stores nothing, and resolves to
 * undefined, if the reference exists, the card is unusable, or the new balance would need settling
 * and `willSettle` is false.
 */
export async function insertReceipt(
  { clock, settings }: ServerContext,
  db: Database,
  receipt: NewReceipt,
  { willSettle }: { willSettle: boolean },
): Promise<InsertedReceipt | undefined> {
  const { cardNumber, goodsCents } = receipt;
  const { centsPerPoint, pointsPerVoucher } = settings.chain;

  const { rows } = await sql<InsertedReceipt>`
    with ${buildEarningCte({ cardNumber, goodsCents, centsPerPoint })},
    new_receipt as (
      insert into receipt (member_id, points_earned, store_id, reference, content_hash,
        purchased_at, received_at, total_cents, goods_cents, saved_cents, item_count)
      select member_id, points_earned, ${receipt.storeId}, ${receipt.reference},
        ${receipt.contentHash}, ${receipt.purchasedAt}, ${clock.now()}, ${receipt.totalCents},
        ${goodsCents}, ${receipt.savedCents}, ${receipt.itemCount}
      from earning
      where ${willSettle} or (new_balance >= 0 and new_balance < ${pointsPerVoucher})
      on conflict (store_id, reference) do nothing
      returning id, received_at
    ),
    new_lines as (
      insert into receipt_line (receipt_id, position, kind, qty, unit_cents, saved_cents,
        amount_cents, unit, code, label, search_label)
      select new_receipt.id, position, kind, qty, unit_cents, saved_cents,
        amount_cents, unit, code, label, search_label
      from new_receipt, json_populate_recordset(null::receipt_line, ${receipt.linesJson})
    ),
    ${RECORD_EARNING_CTES}
    select new_receipt.id, earning.card_id, earning.points_earned from new_receipt, earning
  `.execute(db);
  return rows[0];
}
