import { type BasketItem, type BasketLimits, findExceededLimit } from '@punnet/domain/draws';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { mapProductSummary, PRODUCT_SUMMARY_COLUMNS } from '../products/productSummary';

const storedBasketSchema = z.array(
  z.object({ productId: z.string(), portionLabel: z.string(), portionValueCents: z.int() }),
);

const LIMIT_MESSAGES = {
  slots: 'That’s more products than this basket holds.',
  value: 'That basket is worth more than this contest allows. Take something out.',
};

/** Checks a basket against `limits`, and returns it as JSON with today's portions and values. */
export async function buildBasketJson(
  db: Database,
  productIds: string[],
  limits: BasketLimits,
  field = 'productIds',
): Promise<string> {
  const portions = await db
    .selectFrom('product')
    .select(['id as productId', 'portionLabel', 'portionValueCents'])
    .where('id', '=', sql<string>`any(${productIds})`)
    .where('isArchived', '=', false)
    .orderBy(sql`array_position(${productIds}::uuid[], id)`)
    .execute();
  if (portions.length < productIds.length) {
    throw new HttpError(422, 'unknown_product', 'One of those products is no longer sold.', field);
  }
  const exceededLimit = findExceededLimit(portions, limits);
  if (exceededLimit) {
    throw new HttpError(422, 'basket_over_limit', LIMIT_MESSAGES[exceededLimit], field);
  }
  return JSON.stringify(portions);
}

/** Replaces the stored `basket` of each row with its items, in one query. Null gives no items. */
export async function expandBaskets<Row extends { basket: unknown }>(
  db: Database,
  rows: Row[],
): Promise<(Omit<Row, 'basket'> & { basket: BasketItem[] })[]> {
  const parsedRows = rows.map(row => ({
    row,
    portions: storedBasketSchema.parse(row.basket ?? []),
  }));
  const productIds = parsedRows.flatMap(({ portions }) => portions.map(item => item.productId));
  const products = await db
    .selectFrom('product')
    .select(PRODUCT_SUMMARY_COLUMNS)
    .where('id', '=', sql<string>`any(${productIds})`)
    .execute();
  const productsById = new Map(products.map(row => [row.productId, mapProductSummary(row)]));

  return parsedRows.map(({ row, portions }) => ({
    ...row,
    basket: portions.flatMap(({ productId, ...portion }) => {
      const product = productsById.get(productId);
      return product ? [{ ...product, ...portion }] : [];
    }),
  }));
}
