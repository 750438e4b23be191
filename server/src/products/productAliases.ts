import { normalizeSearchText } from '@punnet/domain/search';
import { sql } from 'kysely';

import { type Database, isConstraintViolation } from '../platform/database/connection';
import type { ProductAlias } from '../platform/database/schema.generated';
import { HttpError } from '../platform/http/httpError';
import type { ProductRecord } from './productWrites';

export async function addProductAlias(db: Database, alias: ProductAlias): Promise<void> {
  const value = alias.kind === 'label' ? normalizeSearchText(alias.value) : alias.value;
  try {
    await db
      .insertInto('productAlias')
      .values({ ...alias, value })
      .execute();
  } catch (error) {
    if (isConstraintViolation(error, 'product_alias_pkey')) {
      throw new HttpError(409, 'alias_taken', `This ${alias.kind} is already linked to a product.`);
    }
    throw error;
  }
}

/** The primary key of product_alias refuses the same, but names neither the field nor the owner. */
export async function assertAliasesAvailable(db: Database, product: ProductRecord): Promise<void> {
  const aliasFields = [
    { field: 'code', kind: 'code', values: [product.code] },
    { field: 'alternateCodes', kind: 'code', values: product.alternateCodes },
    { field: 'tillLabels', kind: 'label', values: product.tillLabels.map(normalizeSearchText) },
  ] as const;

  for (const { field, kind, values } of aliasFields) {
    const conflict = await db
      .selectFrom('productAlias')
      .innerJoin('product', 'product.id', 'productAlias.productId')
      .select(['value', 'product.name'])
      .where('kind', '=', kind)
      .where(sql<boolean>`value = any(${values})`)
      .where('product.id', '<>', product.id)
      .executeTakeFirst();
    if (conflict) {
      const message = `“${conflict.value}” already belongs to ${conflict.name}.`;
      throw new HttpError(409, 'alias_taken', message, field);
    }
  }
}
