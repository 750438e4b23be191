import { getLocalDate } from '@punnet/domain/calendar';
import { type ProductPurchase, subtractRefunds } from '@punnet/domain/receipts';
import type { SelectQueryBuilder } from 'kysely';
import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';

import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';
import { LINE_PRODUCT_ID } from './lineProduct';

/** About a year of shopping. */
const HISTORY_RECEIPT_COUNT = 100;

type ReceiptIdsQuery = SelectQueryBuilder<DB, 'receipt', { id: string }>;

/** What one receipt paid for one product, less refunds. */
export interface Purchase {
  receiptId: string;
  productId: string;
  qty: number;
  amountCents: number;
  purchasedAt: Date;
  timeZone: string;
}

export function selectRecentReceiptIds(
  db: Database,
  memberId: string,
  receiptCount: number,
): ReceiptIdsQuery {
  return db
    .selectFrom('receipt')
    .select('id')
    .where('memberId', '=', memberId)
    .orderBy('purchasedAt', 'desc')
    .limit(receiptCount);
}

/** Oldest first. */
export async function listPurchases(
  db: Database,
  receiptIds: ReceiptIdsQuery,
): Promise<Purchase[]> {
  const lines = await db
    .selectFrom('receipt')
    .innerJoin('store', 'store.id', 'receipt.storeId')
    .innerJoin('receiptLine as line', 'line.receiptId', 'receipt.id')
    .select([
      'line.receiptId',
      'line.qty',
      'line.amountCents',
      'receipt.purchasedAt',
      'store.timeZone',
    ])
    .select(LINE_PRODUCT_ID.as('productId'))
    .where('receipt.id', 'in', receiptIds)
    .where('line.qty', '>', 0)
    .orderBy('receipt.purchasedAt')
    // A refund follows a purchase that has the same timestamp.
    .orderBy(eb => eb('line.amountCents', '<', 0))
    .orderBy('line.position')
    .execute();
  return subtractRefunds(lines.filter((line): line is Purchase => line.productId !== null));
}

/** Most bought first, then most recently bought. */
export async function listProductPurchases(
  db: Database,
  memberId: string,
): Promise<ProductPurchase[]> {
  const receiptIds = selectRecentReceiptIds(db, memberId, HISTORY_RECEIPT_COUNT);
  const purchases = await listPurchases(db, receiptIds);
  const purchaseCounts = countBy(purchases, 'productId');

  const products = uniqBy(purchases.toReversed(), 'productId').map(lastPurchase => ({
    productId: lastPurchase.productId,
    purchaseCount: purchaseCounts[lastPurchase.productId] ?? 0,
    lastReceiptId: lastPurchase.receiptId,
    lastPurchasedOn: getLocalDate(lastPurchase.purchasedAt, lastPurchase.timeZone),
    lastAmountCents: lastPurchase.amountCents,
  }));
  return orderBy(products, 'purchaseCount', 'desc');
}
