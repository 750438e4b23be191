import type { ProductAdvice } from '@punnet/domain/products';
import { normalizeSearchText } from '@punnet/domain/search';
import type { Insertable } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { Product as ProductTable } from '../platform/database/schema.generated';

export interface NewProduct extends Omit<Insertable<ProductTable>, 'advice'> {
  advice: ProductAdvice;
  alternateCodes: string[];
  tillLabels: string[];
}

/** Returns the new product's id. */
export async function createProduct(transaction: Database, product: NewProduct): Promise<string> {
  const { alternateCodes, tillLabels, advice, ...columns } = product;
  const { id: productId } = await transaction
    .insertInto('product')
    .values({ ...columns, advice: JSON.stringify(advice) })
    .returning('id')
    .executeTakeFirstOrThrow();

  const codes = new Set([product.code, ...alternateCodes]);
  const labels = new Set(tillLabels.map(normalizeSearchText));
  await transaction
    .insertInto('productAlias')
    .values([
      ...Array.from(codes, value => ({ kind: 'code' as const, value, productId })),
      ...Array.from(labels, value => ({ kind: 'label' as const, value, productId })),
    ])
    .execute();
  return productId;
}
