import { type ListItem, listItemSchema } from '@punnet/domain/list';
import attempt from 'lodash/attempt';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { DeviceStorage } from '../../services/device';
import { getMemberStorageKey, removeKeysWithPrefix } from '../../services/memberStorage';

const FORMAT_VERSION = 1;
const GUEST_OWNER_ID = 'guest';

const envelopeSchema = z.object({ version: z.number(), value: z.array(z.unknown()) });

/** Unlike a StoredValue, it never discards what it cannot read. Writes run in call order. */
export interface ListStorage {
  /** Rejects if the phone's storage does. */
  readPending: () => Promise<ListItem[]>;
  readGuestItems: () => Promise<ListItem[]>;
  readSynced: () => Promise<ListItem[]>;
  hasDamageNotice: () => Promise<boolean>;
  writePending: (items: ListItem[]) => Promise<void>;
  writeSynced: (items: ListItem[]) => Promise<void>;
  removeGuestItems: () => Promise<void>;
  removeDamageNotice: () => Promise<void>;
  removeAll: () => Promise<void>;
}

/** Parses item by item, so that a damaged one does not cost the others. */
function parseItems(json: string | null): { items: ListItem[]; isIntact: boolean } {
  const envelope = envelopeSchema.safeParse(attempt((): unknown => JSON.parse(json ?? ''))).data;
  const entries = envelope?.value ?? [];
  const items = entries.flatMap(entry => listItemSchema.safeParse(entry).data ?? []);
  const isIntact = envelope?.version === FORMAT_VERSION && items.length === entries.length;
  return { items, isIntact };
}

/** Not a member storage key, since unsynced changes must outlive the session. */
function getPendingKey(ownerId: string): string {
  return `list/${ownerId}`;
}

/** `ownerId` is a member's id. A guest's whole list is stored as pending. */
export function createListStorage(storage: DeviceStorage, ownerId = GUEST_OWNER_ID): ListStorage {
  const pendingKey = getPendingKey(ownerId);
  const guestKey = getPendingKey(GUEST_OWNER_ID);
  const damageNoticeKey = `${pendingKey}/damage-notice`;
  const syncedKey = getMemberStorageKey(ownerId, 'list');
  let latestWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    const write = latestWrite.then(runWrite);
    latestWrite = Promise.allSettled([write]);
    return write;
  }

  function writeItems(key: string, items: ListItem[]): Promise<void> {
    return enqueueWrite(() =>
      items.length === 0
        ? storage.removeItem(key)
        : storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value: items })),
    );
  }

  async function readAndRepairItems(key: string): Promise<ListItem[]> {
    const json = await storage.getItem(key);
    const { items, isIntact } = parseItems(json);
    if (json !== null && !isIntact) {
      await storage.setItem(`${pendingKey}/backup/${createUuid()}`, json);
      await storage.setItem(damageNoticeKey, 'true');
      await writeItems(key, items);
    }
    return items;
  }

  return {
    readPending: () => readAndRepairItems(pendingKey),
    readGuestItems: () => readAndRepairItems(guestKey),
    // The next sync restores whatever is unreadable here.
    readSynced: async () => parseItems(await storage.getItem(syncedKey).catch(() => null)).items,
    hasDamageNotice: async () => (await storage.getItem(damageNoticeKey)) !== null,
    writePending: items => writeItems(pendingKey, items),
    writeSynced: items => writeItems(syncedKey, items),
    removeGuestItems: () => writeItems(guestKey, []),
    removeDamageNotice: () => storage.removeItem(damageNoticeKey),
    removeAll: () =>
      enqueueWrite(async () => {
        await removeKeysWithPrefix(storage, pendingKey);
        await storage.removeItem(syncedKey);
      }),
  };
}
