import { getLocalDate, type Instant } from '../calendar';
import type { DrawStatus } from './schemas';

interface DrawTimes {
  opensAt: Instant;
  closesAt: Instant;
  drawnAt: Instant | null;
}

/** A draw is open from `opensAt` inclusive to `closesAt` exclusive. */
export function getDrawStatus({ opensAt, closesAt, drawnAt }: DrawTimes, now: Instant): DrawStatus {
  if (drawnAt !== null) {
    return 'drawn';
  }
  if (new Date(now) < new Date(opensAt)) {
    return 'upcoming';
  }
  return new Date(now) < new Date(closesAt) ? 'open' : 'closed';
}

/** `closesAt` is exclusive, so the last day of a draw that closes at 00:00 is the day before. */
export function getLastOpenDate(closesAt: Instant, timeZone: string): string {
  return getLocalDate(new Date(closesAt).getTime() - 1, timeZone);
}
