import { addMilliseconds } from '@punnet/domain/calendar';

import type { Clock } from '../src/platform/clock';

/** A Wednesday, 11:00 in Paris. */
export const TEST_START_TIME = '2027-01-06T10:00:00.000Z';

/** Stands still until a test moves it. */
export interface TestClock extends Clock {
  set: (timestamp: string | Date) => void;
  advance: (milliseconds: number) => void;
}

export function createTestClock(): TestClock {
  let currentTime = new Date(TEST_START_TIME);
  return {
    now: () => currentTime,
    set(timestamp) {
      currentTime = new Date(timestamp);
    },
    advance(milliseconds) {
      currentTime = addMilliseconds(currentTime, milliseconds);
    },
  };
}
