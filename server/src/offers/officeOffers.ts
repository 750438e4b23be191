import { addDays, getWeekStart } from '@punnet/domain/calendar';
import { getDiscountPct } from '@punnet/domain/offers';
import type { OfficeOffer } from '@punnet/domain/office';
import { type Expression, sql } from 'kysely';

import type { Database } from '../platform/database/connection';

const STORE_NAMES = sql<string[]>`
  array(select name from store where id = any(offer.store_ids) order by name)`;

async function selectOfficeOffers(
  db: Database,
  condition: Expression<boolean>,
): Promise<OfficeOffer[]> {
  const rows = await db
    .selectFrom('offer')
    .innerJoin('product', 'product.id', 'offer.productId')
    .selectAll('offer')
    .select([
      'product.code as productCode',
      'product.name as productName',
      'product.unit as productUnit',
      'product.isArchived as isProductArchived',
      'product.department',
      'product.imageKey',
      STORE_NAMES.as('storeNames'),
    ])
    .where(condition)
    .execute();
  return rows.map(row => ({
    ...row,
    discountPct: getDiscountPct(row.priceCents, row.regularPriceCents),
  }));
}

export async function findOfficeOffer(db: Database, id: string): Promise<OfficeOffer | undefined> {
  const [offer] = await selectOfficeOffers(db, sql`offer.id = ${id}`);
  return offer;
}

/** The offers that are valid on any day of the week of `date`. */
export function selectWeekOffers(db: Database, date: string): Promise<OfficeOffer[]> {
  const monday = getWeekStart(date);
  return selectOfficeOffers(db, sql`valid_to >= ${monday} and valid_from <= ${addDays(monday, 6)}`);
}
