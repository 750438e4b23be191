import type { Receipt } from '@punnet/domain/receipts';
import compact from 'lodash/compact.js';

import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';
import { loadBoughtProducts, loadProductsById } from './boughtProducts';
import { LINE_PRODUCT_ID } from './lineProduct';
import { listPurchases, type Purchase } from './purchases';
import { mapReceiptRow, selectMemberReceipts } from './receiptSummaries';

/** How many receipts, from a sale onwards, are searched for its refunds. */
const REFUND_RECEIPT_COUNT = 20;

async function listUnrefundedPurchases(
  db: Database,
  receipt: { id: string; memberId: string; purchasedAt: Date },
): Promise<Purchase[]> {
  const receiptIds = db
    .selectFrom('receipt')
    .select('id')
    .where('memberId', '=', receipt.memberId)
    .where('purchasedAt', '>=', receipt.purchasedAt)
    .orderBy('purchasedAt')
    .orderBy(eb => eb('id', '=', receipt.id), 'desc')
    .limit(REFUND_RECEIPT_COUNT);
  const purchases = await listPurchases(db, receiptIds);
  return purchases.filter(purchase => purchase.receiptId === receipt.id);
}

export async function getReceipt(
  db: Database,
  memberId: string,
  receiptId: string,
): Promise<Receipt> {
  const row = await selectMemberReceipts(db, memberId)
    .where('receipt.id', '=', receiptId)
    .executeTakeFirst();
  if (!row) {
    throw createNotFoundError('receipt');
  }

  const lines = await db
    .selectFrom('receiptLine as line')
    .selectAll()
    .select(LINE_PRODUCT_ID.as('productId'))
    .where('receiptId', '=', receiptId)
    .orderBy('position')
    .execute();
  const productsById = await loadProductsById(db, compact(lines.map(line => line.productId)));

  return {
    ...row,
    ...mapReceiptRow(row),
    lines: lines.map(line => ({
      ...line,
      product: productsById.get(line.productId ?? '') ?? null,
    })),
    products: await loadBoughtProducts(db, await listUnrefundedPurchases(db, row), productsById),
  };
}
