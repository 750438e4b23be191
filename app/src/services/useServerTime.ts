import { getLocalDate, MINUTE_MS, SECOND_MS } from '@punnet/domain/calendar';
import { useMemo, useSyncExternalStore } from 'react';

import { useRuntime } from './runtime';
import { getTickSubscriber } from './ticker';
import { useChain } from './useChain';

/** The server's time in epoch milliseconds, rounded down to `resolutionMs`. Re-renders on change. */
export function useServerTime(resolutionMs: number = MINUTE_MS): number {
  const { serverClock } = useRuntime();

  // Polling also notices a clock correction and a return from the background.
  const subscribe = getTickSubscriber(Math.min(SECOND_MS, resolutionMs / 4));
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(serverClock.now() / resolutionMs) * resolutionMs,
  );
}

/** Today's date in `timeZone` by the server's clock. Re-renders at midnight. */
export function useToday(timeZone: string): string {
  const now = useServerTime();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}

export function useChainToday(): string {
  return useToday(useChain().timeZone);
}
