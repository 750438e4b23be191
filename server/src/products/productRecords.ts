import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';

import type { Database } from '../platform/database/connection';
import type { ProductRecord } from './productWrites';

/** Every product, or those with `ids`, as editors see it, archived ones included, ordered by code. */
export async function selectProductRecords(db: Database, ids?: string[]): Promise<ProductRecord[]> {
  const products = await db
    .selectFrom('product')
    .selectAll()
    .$if(ids !== undefined, query => query.where(sql<boolean>`id = any(${ids})`))
    .orderBy('code')
    .execute();
  const aliases = await db
    .selectFrom('productAlias')
    .selectAll()
    .$if(ids !== undefined, query => query.where(sql<boolean>`product_id = any(${ids})`))
    .orderBy('value')
    .execute();
  const aliasesByProductId = groupBy(aliases, 'productId');

  return products.map(product => {
    const [codes, labels] = partition(aliasesByProductId[product.id], { kind: 'code' });
    return {
      ...product,
      alternateCodes: codes.map(({ value }) => value).filter(code => code !== product.code),
      tillLabels: labels.map(({ value }) => value),
    };
  });
}

export async function findProductRecord(
  db: Database,
  id: string,
): Promise<ProductRecord | undefined> {
  const [record] = await selectProductRecords(db, [id]);
  return record;
}
