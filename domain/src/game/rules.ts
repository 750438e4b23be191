import type { GameStatus } from './schemas';

/** The game_session table has the same limit as a constraint. */
export const PLAYS_PER_DAY = 3;

export type GameAvailability = 'open' | 'closed' | 'limitReached' | 'vouchersGone';

/** Plays and vouchers are renewed at midnight, also in a status that was saved before it. */
export function getGameStatusOn(status: GameStatus, today: string): GameStatus {
  if (status.date >= today) {
    return status;
  }
  return { ...status, date: today, playsLeft: PLAYS_PER_DAY, hasVouchersLeft: true };
}

export function getGameAvailability(status: GameStatus): GameAvailability {
  if (!status.terms) {
    return 'closed';
  }
  if (status.playsLeft === 0) {
    return 'limitReached';
  }
  return status.hasVouchersLeft ? 'open' : 'vouchersGone';
}
