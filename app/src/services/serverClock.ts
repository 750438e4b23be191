import { SECOND_MS } from '@punnet/domain/calendar';
import { z } from 'zod';

import type { Services } from './device';
import { createStoredValue } from './storedValue';

/** A difference within a request's round trip plus this is latency, not a wrong clock. */
const OFFSET_TOLERANCE_MS = SECOND_MS;

/** The phone's clock, corrected by the time in the server's last response. */
export interface ServerClock {
  /** Epoch milliseconds. */
  now: () => number;
  recordServerTime: (serverTime: number, roundTripMs: number) => void;
  load: () => Promise<void>;
}

export function createServerClock({ clock, storage }: Services): ServerClock {
  const offsetMs = createStoredValue(storage, {
    key: 'clock-offset',
    version: 1,
    schema: z.number(),
    initialValue: 0,
  });

  function recordServerTime(serverTime: number, roundTripMs: number): void {
    const measuredOffsetMs = serverTime - clock.now();
    if (Math.abs(measuredOffsetMs - offsetMs.get()) > roundTripMs + OFFSET_TOLERANCE_MS) {
      // If the write fails, the offset still holds until the app closes.
      void Promise.allSettled([offsetMs.set(measuredOffsetMs)]);
    }
  }

  return { now: () => clock.now() + offsetMs.get(), recordServerTime, load: offsetMs.load };
}
