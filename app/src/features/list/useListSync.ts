import { SECOND_MS } from '@punnet/domain/calendar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../libs/network';
import { useDeviceValue, useServices } from '../../services/runtime';
import type { ListStore } from './listStore';

export const LIST_SYNC_INTERVAL_MS = 15 * SECOND_MS;
const SYNC_DEBOUNCE_MS = 400;

export function useListSync({ state, sync }: ListStore): void {
  const isOnline = useIsOnline();
  const isForeground = useDeviceValue(useServices().isForeground);
  const isReady = useStore(state, ({ status }) => status === 'ready');
  const pendingItems = useStore(state, ({ pending }) => pending);
  const canSync = isOnline && isReady;

  // Also on leaving the foreground, since timers stop in the background.
  useEffect(() => {
    if (canSync && (isForeground || state.getState().pending.length > 0)) {
      void sync();
    }
  }, [state, sync, canSync, isForeground]);

  useEffect(() => {
    if (!canSync || pendingItems.length === 0) {
      return;
    }
    const debounceTimer = setTimeout(() => void sync(), SYNC_DEBOUNCE_MS);
    const retryTimer = setInterval(() => void sync(), LIST_SYNC_INTERVAL_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
    };
  }, [sync, canSync, pendingItems]);
}
