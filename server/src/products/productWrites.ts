import type { ProductAdvice, ProductInput } from '@punnet/domain/products';
import { normalizeSearchText } from '@punnet/domain/search';
import type { Insertable } from 'kysely';
import omit from 'lodash/omit.js';

import { buildUpsertAssignments, splitIntoBatches } from '../platform/database/batches';
import { type Database, isConstraintViolation } from '../platform/database/connection';
import type { ProductAlias, Product as ProductTable } from '../platform/database/schema.generated';
import { HttpError } from '../platform/http/httpError';

export interface NewProduct extends Omit<Insertable<ProductTable>, 'advice'> {
  advice: ProductAdvice;
  alternateCodes: string[];
  tillLabels: string[];
}

export type ProductRecord = ProductInput & { id: string };

function buildAliases(
  product: Pick<ProductRecord, 'id' | 'code' | 'alternateCodes' | 'tillLabels'>,
): ProductAlias[] {
  const codes = new Set([product.code, ...product.alternateCodes]);
  const labels = new Set(product.tillLabels.map(normalizeSearchText));
  return [
    ...Array.from(codes, value => ({ kind: 'code' as const, value, productId: product.id })),
    ...Array.from(labels, value => ({ kind: 'label' as const, value, productId: product.id })),
  ];
}

async function insertAliases(transaction: Database, aliases: ProductAlias[]): Promise<void> {
  for (const batch of splitIntoBatches(aliases)) {
    await transaction.insertInto('productAlias').values(batch).execute();
  }
}

async function replaceAliases(transaction: Database, products: ProductRecord[]): Promise<void> {
  // Every deletion comes first, so that an alias can move between products.
  for (const productIds of splitIntoBatches(products.map(({ id }) => id))) {
    await transaction.deleteFrom('productAlias').where('productId', 'in', productIds).execute();
  }
  await insertAliases(transaction, products.flatMap(buildAliases));
}

async function upsertProducts(transaction: Database, products: ProductRecord[]): Promise<void> {
  const rows = products.map(product => ({
    ...omit(product, 'alternateCodes', 'tillLabels'),
    advice: JSON.stringify(product.advice),
  }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insertInto('product')
      .values(batch)
      .onConflict(conflict => conflict.column('id').doUpdateSet(buildUpsertAssignments(batch)))
      .execute();
  }
}

/** Returns the new product's id. */
export async function createProduct(transaction: Database, product: NewProduct): Promise<string> {
  const { alternateCodes, tillLabels, advice, ...columns } = product;
  const { id, code } = await transaction
    .insertInto('product')
    .values({ ...columns, advice: JSON.stringify(advice) })
    .returning(['id', 'code'])
    .executeTakeFirstOrThrow();
  await insertAliases(transaction, buildAliases({ id, code, alternateCodes, tillLabels }));
  return id;
}

/** Creates or updates each product by its id, with its alternate codes and till labels. */
export async function saveProducts(
  transaction: Database,
  products: ProductRecord[],
): Promise<void> {
  try {
    await upsertProducts(transaction, products);
    await replaceAliases(transaction, products);
  } catch (error) {
    if (isConstraintViolation(error, 'product_code_key')) {
      throw new HttpError(409, 'code_taken', 'Another product has this code.', 'code');
    }
    if (isConstraintViolation(error, 'product_alias_pkey')) {
      throw new HttpError(409, 'alias_taken', 'Another product has one of these codes or labels.');
    }
    throw error;
  }
}
