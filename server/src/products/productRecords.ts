import type { Selectable } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';

import type { Database } from '../platform/database/connection';
import type { Product, ProductAlias } from '../platform/database/schema.generated';
import type { ProductRecord } from './productWrites';

function buildRecord(product: Selectable<Product>, aliases: ProductAlias[] = []): ProductRecord {
  const [codes, labels] = partition(aliases, { kind: 'code' });
  return {
    ...product,
    alternateCodes: codes.map(({ value }) => value).filter(code => code !== product.code),
    tillLabels: labels.map(({ value }) => value),
  };
}

/** Every product as editors see it, archived ones included, ordered by code. */
export async function selectProductRecords(db: Database): Promise<ProductRecord[]> {
  const products = await db.selectFrom('product').selectAll().orderBy('code').execute();
  const aliases = await db.selectFrom('productAlias').selectAll().orderBy('value').execute();
  const aliasesByProductId = groupBy(aliases, 'productId');
  return products.map(product => buildRecord(product, aliasesByProductId[product.id]));
}

export async function findProductRecord(
  db: Database,
  id: string,
): Promise<ProductRecord | undefined> {
  const product = await db
    .selectFrom('product')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const aliases = await db
    .selectFrom('productAlias')
    .selectAll()
    .where('productId', '=', id)
    .orderBy('value')
    .execute();
  return product && buildRecord(product, aliases);
}
