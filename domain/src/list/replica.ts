import difference from 'lodash/difference.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { getNextTimestamp, mergeItems } from './merge';
import { type ListChange, type ListItem, MAX_SYNCED_ITEMS } from './schemas';

/** One phone's copy of a list. */
export interface ListReplica {
  /** The server's last response. */
  synced: ListItem[];
  /** Changes that the server has not acknowledged. */
  pending: ListItem[];
}

export function getLiveItems({ synced, pending }: ListReplica): ListItem[] {
  return mergeItems(synced, pending).filter(item => !item.deleted);
}

/** Dates each change after every version of its item that the phone knows. */
export function stampChanges(replica: ListReplica, changes: ListChange[], now: number): ListItem[] {
  const itemsById = keyBy(mergeItems(replica.synced, replica.pending), 'id');
  return changes.map(change => ({
    ...change,
    updatedAt: getNextTimestamp(now, [change.updatedAt, itemsById[change.id]?.updatedAt]),
  }));
}

/** Deletions go first, since they make room on a full list. */
export function getNextBatch({ pending }: ListReplica): ListItem[] {
  return sortBy(pending, item => !item.deleted).slice(0, MAX_SYNCED_ITEMS);
}

/** An item that changed again while `batch` was in flight is a new object, and stays pending. */
export function applySyncResponse(
  { pending }: ListReplica,
  batch: ListItem[],
  responseItems: ListItem[],
): ListReplica {
  return { synced: responseItems, pending: difference(pending, batch) };
}
