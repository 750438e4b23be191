import { useListStore } from './ListProvider';

/** Removes the member's list from the phone, unsynced changes included. */
export function useWipeList(): () => Promise<void> {
  return useListStore().wipe;
}
