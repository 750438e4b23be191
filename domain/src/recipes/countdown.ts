import { z } from 'zod';

import { SECOND_MS } from '../calendar';

/** A running countdown holds its end time rather than counting ticks, so it needs no process. */
export const countdownSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('running'), endsAt: z.number() }),
  z.object({ status: z.literal('paused'), remainingMs: z.number() }),
]);
export type Countdown = z.infer<typeof countdownSchema>;

export function createCountdown(durationSeconds: number): Countdown {
  return { status: 'paused', remainingMs: durationSeconds * SECOND_MS };
}

function getRemainingMs(countdown: Countdown, now: number): number {
  return countdown.status === 'paused'
    ? countdown.remainingMs
    : Math.max(0, countdown.endsAt - now);
}

export function startCountdown(countdown: Countdown, now: number): Countdown {
  return { status: 'running', endsAt: now + getRemainingMs(countdown, now) };
}

export function pauseCountdown(countdown: Countdown, now: number): Countdown {
  return { status: 'paused', remainingMs: getRemainingMs(countdown, now) };
}

/** Rounds up, so that the result is 0 only once the countdown has finished. */
export function getRemainingSeconds(countdown: Countdown, now: number): number {
  return Math.ceil(getRemainingMs(countdown, now) / SECOND_MS);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** For example `2:00` or `1:05:09`. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
