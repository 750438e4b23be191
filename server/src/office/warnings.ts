import { addDays, getInstantAt, getWeekStart } from '@punnet/domain/calendar';
import type { DrawKind } from '@punnet/domain/draws';
import type { StaffRole, Warning } from '@punnet/domain/office';
import { type RawBuilder, sql } from 'kysely';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';

/** Warns unless `query` finds a row. */
async function checkChain(
  db: Database,
  code: Warning['code'],
  query: RawBuilder<unknown>,
): Promise<Warning[]> {
  const { rows } = await sql`${query} limit 1`.execute(db);
  return rows.length > 0 ? [] : [{ code }];
}

/** Warns unless `query`, which may refer to `store`, finds a row for every store. */
async function checkStores(
  db: Database,
  code: Warning['code'],
  query: RawBuilder<unknown>,
): Promise<Warning[]> {
  const stores = await db
    .selectFrom('store')
    .select(['name', sql<boolean>`exists (${query})`.as('hasRow')])
    .where('isArchived', '=', false)
    .orderBy('name')
    .execute();
  const storeNames = stores.filter(store => !store.hasRow).map(store => store.name);
  if (storeNames.length === 0) {
    return [];
  }
  return [storeNames.length === stores.length ? { code } : { code, storeNames }];
}

function buildStoreOffersQuery(date: string): RawBuilder<unknown> {
  return sql`
    select from offer join product on product.id = offer.product_id
    where ${date} between valid_from and valid_to and not product.is_archived
      and (store_ids = '{}' or store.id = any(store_ids))`;
}

function buildOpenDrawsQuery(kind: DrawKind, instant: Date): RawBuilder<unknown> {
  return sql`select id from draw where kind = ${kind} and ${instant} between opens_at and closes_at`;
}

/** What is missing that `role` can provide, in the order in which to set up a chain. */
export async function listWarnings(context: ServerContext, role: StaffRole): Promise<Warning[]> {
  const { db, settings } = context;
  const today = getChainDate(context);
  const nextMonday = addDays(getWeekStart(today), 7);
  // A draw that closes early in the week is the end of the previous week's.
  const nextMidweek = getInstantAt(addDays(nextMonday, 3), '12:00', settings.chain.timeZone);
  const nextDrawQuery = buildOpenDrawsQuery('weekly', nextMidweek);
  const tillKeyQuery = sql`select from till_key where store_id = store.id`;

  return [
    await checkChain(db, 'noStores', sql`select from store where not is_archived`),
    await checkChain(db, 'noProducts', sql`select from product where not is_archived`),
    await checkStores(db, 'noOffersToday', buildStoreOffersQuery(today)),
    await checkStores(db, 'noOffersNextMonday', buildStoreOffersQuery(nextMonday)),
    await checkChain(db, 'noContestNextWeek', buildOpenDrawsQuery('basket', nextMidweek)),
    await checkChain(db, 'noDrawNextWeek', nextDrawQuery),
    await checkChain(
      db,
      'noQuizNextWeek',
      sql`select from quiz where draw_id in (${nextDrawQuery})`,
    ),
    role === 'admin' ? await checkStores(db, 'noTillKey', tillKeyQuery) : [],
    await checkChain(db, 'noPostcodes', sql`select from postcode`),
  ].flat();
}
