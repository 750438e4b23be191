import {
  type AdditionRefusal,
  applySyncResponse,
  getLiveItems,
  getNextBatch,
  type ListChange,
  type ListItem,
  type ListItemDraft,
  type ListReplica,
  listRoutes,
  mergeItems,
  planAdditions,
  stampChanges,
} from '@punnet/domain/list';
import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '../../services/runtime';
import { createListStorage } from './listStorage';

export interface ListState extends ListReplica {
  /** Only a `ready` list is changed, saved or synced, so an unread one is never overwritten. */
  status: 'loading' | 'ready' | 'unreadable' | 'wiped';
  /** What the shopper sees: `synced` with `pending` applied. */
  items: ListItem[];
  hasDamageNotice: boolean;
  hasSaveFailed: boolean;
  syncError: unknown;
}

export interface AdditionResult {
  items: ListItem[];
  refusal?: AdditionRefusal | 'unavailable';
}

/** The list of one session, or of the guest. */
export interface ListStore {
  state: StoreApi<ListState>;
  load: () => Promise<void>;
  addDrafts: (drafts: ListItemDraft[]) => AdditionResult;
  /** Shows the changes at once, saves them, and returns them stamped. */
  applyChanges: (changes: ListChange[]) => ListItem[];
  /** Reports failure in `hasSaveFailed`. */
  save: () => Promise<void>;
  /** Joins the sync in progress, if there is one. Reports failure in `syncError`. */
  sync: () => Promise<void>;
  dismissDamageNotice: () => Promise<void>;
  wipe: () => Promise<void>;
}

const INITIAL_STATE: ListState = {
  status: 'loading',
  synced: [],
  pending: [],
  items: [],
  hasDamageNotice: false,
  hasSaveFailed: false,
  syncError: null,
};

export function createListStore(
  { api, serverClock, services, session }: Runtime,
  sessionToken: string | undefined,
): ListStore {
  const memberId = session.get()?.member.id;
  const storage = createListStorage(services.storage, memberId);
  const state = createStore(() => INITIAL_STATE);
  let savedSynced: ListItem[] = [];
  let syncInProgress: Promise<void> | undefined;

  // Requests carry the current session's token, which may be another member's by now.
  function isActive(): boolean {
    return state.getState().status === 'ready' && session.get()?.token === sessionToken;
  }

  function setReplica(replica: ListReplica): void {
    state.setState({ ...replica, items: getLiveItems(replica) });
  }

  async function save(): Promise<void> {
    try {
      // In this order, a crash in between only sends the acknowledged changes again.
      const { synced } = state.getState();
      if (synced !== savedSynced) {
        await storage.writeSynced(synced);
        savedSynced = synced;
      }
      await storage.writePending(state.getState().pending);
      state.setState({ hasSaveFailed: false });
    } catch {
      state.setState({ hasSaveFailed: true });
    }
  }

  async function load(): Promise<void> {
    try {
      savedSynced = await storage.readSynced();
      const guestItems = memberId ? await storage.readGuestItems() : [];
      const pending = mergeItems(await storage.readPending(), guestItems);
      // The items keep their ids, so repeating this after a crash adds nothing twice.
      if (guestItems.length > 0) {
        await storage.writePending(pending);
        await storage.removeGuestItems();
      }
      const hasDamageNotice = await storage.hasDamageNotice();
      setReplica({ synced: savedSynced, pending });
      state.setState({ status: 'ready', hasDamageNotice });
    } catch {
      state.setState({ status: 'unreadable' });
    }
  }

  function applyChanges(changes: ListChange[]): ListItem[] {
    if (!isActive()) {
      return [];
    }
    const replica = state.getState();
    const stampedItems = stampChanges(replica, changes, serverClock.now());
    const pending = mergeItems(replica.pending, stampedItems);
    // A guest's items exist nowhere else, so they need no tombstones.
    setReplica({
      synced: replica.synced,
      pending: memberId ? pending : pending.filter(item => !item.deleted),
    });
    void save();
    return stampedItems;
  }

  function addDrafts(drafts: ListItemDraft[]): AdditionResult {
    if (!isActive()) {
      return { items: [], refusal: 'unavailable' };
    }
    const { changes, refusal } = planAdditions(state.getState().items, drafts, createUuid);
    return refusal ? { items: [], refusal } : { items: applyChanges(changes) };
  }

  async function sendBatches(): Promise<void> {
    do {
      const batch = getNextBatch(state.getState());
      const { items } = await api.call(listRoutes.syncList, { body: { items: batch } });
      const hasChanged = batch.length > 0 || !isEqual(items, state.getState().synced);
      if (isActive() && hasChanged) {
        setReplica(applySyncResponse(state.getState(), batch, items));
        await save();
      }
    } while (isActive() && state.getState().pending.length > 0);
  }

  async function runSync(): Promise<void> {
    try {
      await sendBatches();
      state.setState({ syncError: null });
    } catch (syncError) {
      state.setState({ syncError });
    }
    syncInProgress = undefined;
  }

  async function sync(): Promise<void> {
    if (memberId && isActive()) {
      syncInProgress ??= runSync();
      await syncInProgress;
    }
  }

  function dismissDamageNotice(): Promise<void> {
    state.setState({ hasDamageNotice: false });
    return storage.removeDamageNotice();
  }

  function wipe(): Promise<void> {
    state.setState({ ...INITIAL_STATE, status: 'wiped' });
    return storage.removeAll();
  }

  return { state, load, addDrafts, applyChanges, save, sync, dismissDamageNotice, wipe };
}
