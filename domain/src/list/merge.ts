import compact from 'lodash/compact.js';

import type { ListItem } from './schemas';

/** A phone's clock can reset to 1970, a year that the API refuses. */
const MIN_TIME = Date.UTC(2000, 0, 1);

/** Orders versions of one instant: a deletion wins, then a tick, then the greater content. */
function getTieBreakKey(item: ListItem): string {
  const { deleted, checked, text, qty, productId, recipeId } = item;
  return JSON.stringify([deleted, checked, text, qty ?? '', productId ?? '', recipeId ?? '']);
}

export function isNewerVersion(candidate: ListItem, current: ListItem | undefined): boolean {
  if (!current) {
    return true;
  }
  const leadMs = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt);
  return leadMs === 0 ? getTieBreakKey(candidate) > getTieBreakKey(current) : leadMs > 0;
}

/** Keeps the newest version of each item, tombstones included. */
export function mergeItems(first: ListItem[], second: ListItem[]): ListItem[] {
  const itemsById = new Map<string, ListItem>();
  for (const item of [...first, ...second]) {
    if (isNewerVersion(item, itemsById.get(item.id))) {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

/** `now`, or just after the latest of `earlierTimestamps` if the clock is behind it. */
export function getNextTimestamp(now: number, earlierTimestamps: (string | undefined)[]): string {
  const lowerBounds = compact(earlierTimestamps).map(timestamp => Date.parse(timestamp) + 1);
  return new Date(Math.max(now, MIN_TIME, ...lowerBounds)).toISOString();
}
