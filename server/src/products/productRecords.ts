import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';

import type { Database } from '../platform/database/connection';
import type { ProductRecord } from './productWrites';

/** Every product as editors see it, archived ones included, ordered by code. */
export async function selectProductRecords(db: Database): Promise<ProductRecord[]> {
  const products = await db.selectFrom('product').selectAll().orderBy('code').execute();
  const aliases = await db.selectFrom('productAlias').selectAll().orderBy('value').execute();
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
