export const CLAIM_PERIOD_DAYS = 7;
export const COLLECTION_PERIOD_DAYS = 30;

/**
 * A `reserve` is `offered` a prize, or `skipped` if ineligible. An offer is then `claimed`,
 * `lapsed` at its deadline, or `forfeited` when its winner becomes ineligible.
 */
export type CandidateStatus =
  'reserve' | 'skipped' | 'offered' | 'claimed' | 'lapsed' | 'forfeited';

export interface Candidate {
  id: string;
  status: CandidateStatus;
  claimBy: Date | null;
  /** False once the account is deleted or the card is blocked. */
  isEligible: boolean;
}

export interface StatusChange {
  id: string;
  status: CandidateStatus;
}

function holdsPrize({ status }: Candidate): boolean {
  return status === 'offered' || status === 'claimed';
}

/** Ends the offers that no longer stand and offers each free prize. `candidates` are in rank order. */
export function planStatusChanges(
  candidates: readonly Candidate[],
  winnerCount: number,
  now: Date,
): StatusChange[] {
  const changes: StatusChange[] = [];
  let freePrizeCount = winnerCount - candidates.filter(holdsPrize).length;

  // Every offer ranks above every reserve, so one pass frees the prizes before it offers them.
  for (const { id, status, claimBy, isEligible } of candidates) {
    const isOverdue = claimBy !== null && claimBy <= now;
    if (status === 'offered' && (isOverdue || !isEligible)) {
      changes.push({ id, status: isEligible ? 'lapsed' : 'forfeited' });
      freePrizeCount += 1;
    } else if (status === 'reserve' && freePrizeCount > 0) {
      changes.push({ id, status: isEligible ? 'offered' : 'skipped' });
      freePrizeCount -= isEligible ? 1 : 0;
    }
  }
  return changes;
}
