import { MINUTE_MS } from '../calendar';
import { getNextTimestamp, isNewerVersion } from './merge';
import type { ListItem, SentListItem } from './schemas';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface ServerListItem extends ListItem {
  /** The latest future `updatedAt` that the server replaced, by which it recognises a retry. */
  skewedUpdatedAt: string | null;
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
  const skewedUpdatedAt = stored?.skewedUpdatedAt ?? null;
  const item = { ...sent, productId: resolveProductId(sent, stored), skewedUpdatedAt };
  const sentTime = Date.parse(sent.updatedAt);
  const lastSkewedTime = skewedUpdatedAt ? Date.parse(skewedUpdatedAt) : 0;

  if (sentTime > now + MAX_CLOCK_SKEW_MS) {
    const updatedAt = getNextTimestamp(now, [stored?.updatedAt]);
    return sentTime > lastSkewedTime
      ? { ...item, updatedAt, skewedUpdatedAt: sent.updatedAt }
      : null;
  }
  return sentTime !== lastSkewedTime && isNewerVersion(item, stored) ? item : null;
}

/** The rows to write for a request. An edit dated in the future counts as made on arrival. */
export function acceptSentItems(
  storedItems: ServerListItem[],
  sentItems: SentListItem[],
  now: number,
): ServerListItem[] {
  const storedById = new Map(storedItems.map(item => [item.id, item]));
  const acceptedById = new Map<string, ServerListItem>();
  for (const sent of sentItems) {
    const accepted = acceptItem(sent, acceptedById.get(sent.id) ?? storedById.get(sent.id), now);
    if (accepted) {
      acceptedById.set(sent.id, accepted);
    }
  }
  return [...acceptedById.values()];
}
