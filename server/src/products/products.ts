import { getImageSet } from '@punnet/domain/media';
import type { Product } from '@punnet/domain/products';
import { normalizeSearchText } from '@punnet/domain/search';
import type { Selectable } from 'kysely';
import sortBy from 'lodash/sortBy.js';

import { getOrLoadContent } from '../content/contentRevision';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { Product as ProductTable } from '../platform/database/schema.generated';
import { createNotFoundError } from '../platform/http/httpError';

function mapProductRow(row: Selectable<ProductTable>): Product {
  return { ...row, image: getImageSet(row.imageKey) };
}

/** The products on sale, by name whatever the database's collation. */
export function listProducts(context: ServerContext): Promise<Product[]> {
  return getOrLoadContent(context, 'products', async () => {
    const rows = await context.db
      .selectFrom('product')
      .selectAll()
      .where('isArchived', '=', false)
      .execute();
    return sortBy(rows.map(mapProductRow), product => normalizeSearchText(product.name), 'id');
  });
}

export async function getProduct(db: Database, productId: string): Promise<Product> {
  const row = await db
    .selectFrom('product')
    .selectAll()
    .where('id', '=', productId)
    .executeTakeFirst();
  if (!row) {
    throw createNotFoundError('product');
  }
  return mapProductRow(row);
}
