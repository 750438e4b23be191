import { getLocalDate } from '@punnet/domain/calendar';
import {
  type BoughtProduct,
  getBestByDate,
  listPerishables,
  type ReceiptProduct,
  type UsageState,
} from '@punnet/domain/receipts';
import uniq from 'lodash/uniq.js';

import type { Database } from '../platform/database/connection';
import { mapProductSummary, PRODUCT_SUMMARY_COLUMNS } from '../products/productSummary';
import { listPurchases, type Purchase, selectRecentReceiptIds } from './purchases';

const PERISHABLES_RECEIPT_COUNT = 20;

export async function loadProductsById(
  db: Database,
  productIds: string[],
): Promise<Map<string, ReceiptProduct>> {
  const rows = await db
    .selectFrom('product')
    .select([...PRODUCT_SUMMARY_COLUMNS, 'tips', 'shelfLifeDays', 'freezerMonths'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(uniq(productIds)))))
    .execute();
  return new Map(rows.map(row => [row.productId, { ...row, ...mapProductSummary(row) }]));
}

/** Adds to each purchase its product, its best-by date and what the member has done with it. */
export async function loadBoughtProducts(
  db: Database,
  purchases: Purchase[],
  productsById: Map<string, ReceiptProduct>,
): Promise<BoughtProduct[]> {
  const receiptIds = uniq(purchases.map(purchase => purchase.receiptId));
  const usages = await db
    .selectFrom('productUsage')
    .selectAll()
    .where(eb => eb('receiptId', '=', eb.fn.any(eb.val(receiptIds))))
    .execute();
  const states = new Map(usages.map(usage => [usage.receiptId + usage.productId, usage.state]));

  return purchases.flatMap(({ receiptId, productId, purchasedAt, timeZone }) => {
    const product = productsById.get(productId);
    if (!product) {
      return [];
    }
    const purchasedOn = getLocalDate(purchasedAt, timeZone);
    const bestBy = getBestByDate(purchasedOn, product.shelfLifeDays);
    const state = states.get(receiptId + productId) ?? 'unused';
    return { receiptId, product, purchasedOn, bestBy, state };
  });
}

export async function listRecentPerishables(
  db: Database,
  memberId: string,
  today: string,
): Promise<BoughtProduct[]> {
  const receiptIds = selectRecentReceiptIds(db, memberId, PERISHABLES_RECEIPT_COUNT);
  const purchases = await listPurchases(db, receiptIds);
  const productIds = purchases.map(purchase => purchase.productId);
  const products = await loadBoughtProducts(db, purchases, await loadProductsById(db, productIds));
  return listPerishables(products, today);
}

export async function saveUsageState(
  db: Database,
  usage: { receiptId: string; productId: string; state: UsageState },
): Promise<void> {
  await db
    .insertInto('productUsage')
    .values(usage)
    .onConflict(conflict =>
      conflict.columns(['receiptId', 'productId']).doUpdateSet({ state: usage.state }),
    )
    .execute();
}
