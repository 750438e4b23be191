import { expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../calendar';
import {
  createCountdown,
  formatCountdown,
  getRemainingSeconds,
  pauseCountdown,
  startCountdown,
} from './countdown';

const sevenMinutes = startCountdown(createCountdown(7 * 60), 0);

it.each([
  [5 * MINUTE_MS, 120],
  [7 * MINUTE_MS - 1, 1],
  [7 * MINUTE_MS, 0],
  [HOUR_MS, 0],
])('after %i ms of a 7-minute countdown, %i s remain', (now, expectedSeconds) => {
  expect(getRemainingSeconds(sevenMinutes, now)).toBe(expectedSeconds);
});

it('does not count the time spent paused', () => {
  const resumed = startCountdown(pauseCountdown(sevenMinutes, MINUTE_MS), HOUR_MS);

  expect(getRemainingSeconds(resumed, HOUR_MS + MINUTE_MS)).toBe(5 * 60);
});

it.each([
  [0, '0:00'],
  [702, '11:42'],
  [3909, '1:05:09'],
])('formats %i s as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
