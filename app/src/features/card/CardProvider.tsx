import { type Card, CARD_TOKEN_REFRESH_INTERVAL_MS, type StoredToken } from '@punnet/domain/card';
import noop from 'lodash/noop';
import { createContext, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '../../libs/network';
import { useRequiredContext } from '../../libs/useRequiredContext';
import type { DeviceValue } from '../../services/device';
import { useDeviceValue, useRuntime, useServices } from '../../services/runtime';
import { useMember } from '../../services/useMember';
import { type CardStore, loadCardStore } from './cardStore';

interface CardState {
  /** Null for a guest, and until the first response. */
  card: Card | null;
  /** May have expired. */
  token: StoredToken | null;
  /** Why the last `refresh` failed. */
  error: unknown;
  /** Refreshes the card and its token. */
  refresh: () => void;
  /** Refreshes the points without changing the code on screen. */
  refreshPoints: () => void;
}

const NULL_VALUE: DeviceValue<null> = { get: () => null, subscribe: () => noop };

const CardContext = createContext<CardState | null>(null);

export function useCard(): CardState {
  return useRequiredContext(CardContext, 'CardProvider');
}

function useCardStore(): { store: CardStore | undefined; isLaunching: boolean } {
  const runtime = useRuntime();
  const memberId = useMember()?.id;
  const [store, setStore] = useState<CardStore>();
  const [isLaunching, setIsLaunching] = useState(memberId !== undefined);

  useEffect(() => {
    if (!memberId) {
      return;
    }
    void loadCardStore(runtime, memberId).then(loadedStore => {
      setStore(loadedStore);
      setIsLaunching(false);
    });
    return () => setStore(undefined);
  }, [runtime, memberId]);

  const memberStore = store?.memberId === memberId ? store : undefined;
  useEffect(() => memberStore?.dispose, [memberStore]);
  return { store: memberStore, isLaunching };
}

/** Keeps the member's card fresh on every screen, so that it is ready before the checkout. */
export function CardProvider({ children }: { children: ReactNode }): ReactNode {
  const { store, isLaunching } = useCardStore();
  const card = useDeviceValue(store?.card ?? NULL_VALUE);
  const token = useDeviceValue(store?.token ?? NULL_VALUE);
  const isOnline = useIsOnline();
  const isForeground = useDeviceValue(useServices().isForeground);
  const [error, setError] = useState<unknown>(null);

  const refresh = useCallback(() => {
    setError(null);
    Promise.all([store?.refreshCard(), store?.refreshToken()]).catch(setError);
  }, [store]);

  // On failure, the next periodic refresh catches up.
  const refreshPoints = useCallback(() => void store?.refreshCard().catch(noop), [store]);

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    refresh();
    const timer = setInterval(refresh, CARD_TOKEN_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh, isOnline, isForeground]);

  const state = useMemo(
    () => ({ card, token, error, refresh, refreshPoints }),
    [card, token, error, refresh, refreshPoints],
  );
  // The splash screen covers this read, so that no screen's work is queued ahead of the card.
  return isLaunching ? null : <CardContext value={state}>{children}</CardContext>;
}
