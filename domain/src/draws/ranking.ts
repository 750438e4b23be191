import sortBy from 'lodash/sortBy.js';

/** Published records depend on this number. */
export const RESERVE_COUNT = 100;

export interface RankedTicket {
  ticketCode: string;
  score: string;
}

export interface RankingOptions {
  seed: string;
  winnerCount: number;
  /** SHA-256 in lower-case hexadecimal. It is a parameter because Hermes has no crypto module. */
  hashText: (text: string) => string;
}

/**
 * Folds a batch of tickets into `ranking`, which holds the winners and then the reserves, lowest
 * score first. The result depends neither on the order of the tickets nor on the batch sizes.
 */
export function rankTickets(
  ranking: readonly RankedTicket[],
  ticketCodes: readonly string[],
  { seed, winnerCount, hashText }: RankingOptions,
): RankedTicket[] {
  const capacity = winnerCount + RESERVE_COUNT;
  const cutoffScore = ranking[capacity - 1]?.score;
  const qualifyingTickets = ticketCodes
    .map(ticketCode => ({ ticketCode, score: hashText(`${seed}:${ticketCode}`) }))
    .filter(({ score }) => cutoffScore === undefined || score < cutoffScore);
  return sortBy([...ranking, ...qualifyingTickets], ticket => ticket.score).slice(0, capacity);
}
