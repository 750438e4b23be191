import sortBy from 'lodash/sortBy.js';

import { MINUTE_MS } from '../calendar';
import { getNextTimestamp, isNewerVersion } from './merge';
import type { ListItem, SentListItem } from './schemas';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_SKEWED_TIMESTAMP_COUNT = 20;

export interface ServerListItem extends ListItem {
  /** The last future `updatedAt` values that the server replaced, in order of arrival. */
  skewedTimestamps: Date[];
}

function resolveProductId(sent: SentListItem, stored: ListItem | undefined): string | null {
  if (sent.productId !== undefined) {
    return sent.productId;
  }
  return stored?.text === sent.text ? stored.productId : null;
}

/** Returns the version to store, or null if `sent` changes nothing. */
function acceptItem(
  sent: SentListItem,
  stored: ServerListItem | undefined,
  now: number,
): ServerListItem | null {
  const skewedTimestamps = stored?.skewedTimestamps ?? [];
  const item = { ...sent, productId: resolveProductId(sent, stored), skewedTimestamps };
  const sentTime = Date.parse(sent.updatedAt);
  const skewedTimes = skewedTimestamps.map(timestamp => timestamp.getTime());

  const isRetry = skewedTimes.includes(sentTime);
  if (isRetry) {
    return null;
  }
  if (sentTime <= now + MAX_CLOCK_SKEW_MS) {
    return isNewerVersion(item, stored) ? item : null;
  }

  // A delayed request must not undo a deletion that the same fast clock stamped later.
  if (stored?.deleted && sentTime < (skewedTimes.at(-1) ?? 0)) {
    return null;
  }
  return {
    ...item,
    updatedAt: getNextTimestamp(now, [stored?.updatedAt]),
    skewedTimestamps: [...skewedTimestamps, new Date(sentTime)].slice(-MAX_SKEWED_TIMESTAMP_COUNT),
  };
}

/** The rows to write for a request. An edit dated in the future counts as made on arrival. */
export function acceptSentItems(
  storedItems: ServerListItem[],
  sentItems: SentListItem[],
  now: number,
): ServerListItem[] {
  const storedById = new Map(storedItems.map(item => [item.id, item]));
  const acceptedById = new Map<string, ServerListItem>();
  for (const sent of sortBy(sentItems, item => Date.parse(item.updatedAt))) {
    const accepted = acceptItem(sent, acceptedById.get(sent.id) ?? storedById.get(sent.id), now);
    if (accepted) {
      acceptedById.set(sent.id, accepted);
    }
  }
  return [...acceptedById.values()];
}
