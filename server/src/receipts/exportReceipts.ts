import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { ServerContext } from '../platform/context';

export async function exportReceipts({ db }: ServerContext, memberId: string): Promise<object> {
  const receipts = await db
    .selectFrom('receipt')
    .innerJoin('store', 'store.id', 'receipt.storeId')
    .select(['store.name as store', 'reference', 'purchasedAt', 'totalCents', 'pointsEarned'])
    .select(eb => [
      jsonArrayFrom(
        eb
          .selectFrom('receiptLine as line')
          .select(['kind', 'line.code', 'label', 'qty', 'unit'])
          .select(['unitCents', 'line.savedCents', 'amountCents'])
          .whereRef('receiptId', '=', 'receipt.id')
          .orderBy('position'),
      ).as('lines'),
      jsonArrayFrom(
        eb
          .selectFrom('productUsage')
          .innerJoin('product', 'product.id', 'productUsage.productId')
          .select(['product.name', 'state'])
          .whereRef('receiptId', '=', 'receipt.id'),
      ).as('markedProducts'),
    ])
    .where('memberId', '=', memberId)
    .orderBy('purchasedAt')
    .execute();
  return { receipts };
}
