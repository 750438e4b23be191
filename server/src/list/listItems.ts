import { formatNumber } from '@punnet/domain/format';
import {
  acceptSentItems,
  type ListItem,
  MAX_SYNCED_ITEMS,
  mergeItems,
  type SentListItem,
  type ServerListItem,
} from '@punnet/domain/list';
import { type Selectable, sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';
import { HttpError } from '../platform/http/httpError';

/** Several years of shopping. It bounds what one member can store. */
export const MAX_TOMBSTONE_COUNT = 10_000;

function convertRow({ memberId: _memberId, ...row }: Selectable<DB['listItem']>): ServerListItem {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

/** Includes every tombstone. */
export async function listAllItems(db: Database, memberId: string): Promise<ServerListItem[]> {
  const rows = await db
    .selectFrom('listItem')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('updatedAt')
    .execute();
  return rows.map(convertRow);
}

/** Reads tombstones by id only, so that their number does not slow a sync. */
async function listItemsForSync(
  db: Database,
  memberId: string,
  sentIds: string[],
): Promise<ServerListItem[]> {
  const memberItems = db.selectFrom('listItem').selectAll().where('memberId', '=', memberId);
  const rows = await memberItems
    .where(builder => builder.not(builder.ref('deleted')))
    .union(memberItems.where('id', '=', sql<string>`any(${sentIds})`))
    .execute();
  return rows.map(convertRow);
}

async function upsertItems(db: Database, memberId: string, items: ServerListItem[]): Promise<void> {
  await db
    .insertInto('listItem')
    .values(
      items.map(item => ({
        ...item,
        memberId,
        // PostgreSQL accepts fewer UTC offsets, and keeps more decimals, than `Date`.
        updatedAt: new Date(item.updatedAt),
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['memberId', 'id']).doUpdateSet(builder => ({
        text: builder.ref('excluded.text'),
        qty: builder.ref('excluded.qty'),
        checked: builder.ref('excluded.checked'),
        productId: builder.ref('excluded.productId'),
        recipeId: builder.ref('excluded.recipeId'),
        deleted: builder.ref('excluded.deleted'),
        updatedAt: builder.ref('excluded.updatedAt'),
        skewedTimestamps: builder.ref('excluded.skewedTimestamps'),
      })),
    )
    .execute();
}

async function deleteOldestTombstones(db: Database, memberId: string): Promise<void> {
  const oldestIds = db
    .selectFrom('listItem')
    .select('id')
    .where('memberId', '=', memberId)
    .where('deleted', '=', true)
    .orderBy('updatedAt', 'desc')
    .offset(MAX_TOMBSTONE_COUNT);
  await db
    .deleteFrom('listItem')
    .where('memberId', '=', memberId)
    .where('id', 'in', oldestIds)
    .execute();
}

function countLiveItems(items: ListItem[]): number {
  return items.filter(item => !item.deleted).length;
}

/** Returns every live item, and the tombstones of the items that were sent. */
export function syncList(
  { db, clock }: ServerContext,
  memberId: string,
  sentItems: SentListItem[],
): Promise<ListItem[]> {
  return db.transaction().execute(async transaction => {
    // Serialises the writes of one member's phones.
    if (sentItems.length > 0) {
      await transaction
        .selectFrom('member')
        .select('id')
        .where('id', '=', memberId)
        .forNoKeyUpdate()
        .execute();
    }

    const sentIds = sentItems.map(item => item.id);
    const storedItems = await listItemsForSync(transaction, memberId, sentIds);
    const acceptedItems = acceptSentItems(storedItems, sentItems, clock.now().getTime());
    const mergedItems = mergeItems(storedItems, acceptedItems);

    if (countLiveItems(mergedItems) > MAX_SYNCED_ITEMS) {
      const limit = formatNumber(MAX_SYNCED_ITEMS);
      const message = `We can sync up to ${limit} items. Delete some to sync your list again.`;
      throw new HttpError(422, 'list_full', message);
    }
    if (acceptedItems.length > 0) {
      await upsertItems(transaction, memberId, acceptedItems);
    }
    if (acceptedItems.some(item => item.deleted)) {
      await deleteOldestTombstones(transaction, memberId);
    }
    return sortBy(mergedItems, 'id');
  });
}
