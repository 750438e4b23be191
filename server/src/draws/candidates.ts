import type { Candidate } from '@punnet/domain/draws';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';

interface CandidateRow extends Candidate {
  drawId: string;
  ticketCode: string;
  rank: number;
  memberId: string | null;
  rewardId: string | null;
}

type CandidateQuery = SelectQueryBuilder<
  DB & { candidate: CandidateRow },
  'candidate',
  CandidateRow
>;

/** Winners and reserves with their members, in rank order. The caller adds the filter. */
export function selectCandidates(db: Database): CandidateQuery {
  const candidates = db
    .selectFrom('drawCandidate')
    .innerJoin('drawEntry', join =>
      join
        .onRef('drawEntry.drawId', '=', 'drawCandidate.drawId')
        .onRef('drawEntry.ticketCode', '=', 'drawCandidate.ticketCode'),
    )
    .leftJoin('member', 'member.id', 'drawEntry.memberId')
    .leftJoin('card', 'card.memberId', 'member.id')
    .select([
      'drawCandidate.id',
      'drawCandidate.drawId',
      'drawCandidate.ticketCode',
      'drawCandidate.rank',
      'drawCandidate.status',
      'drawCandidate.claimBy',
      'drawCandidate.rewardId',
      'drawEntry.memberId',
      sql<boolean>`(card.status = 'active' and member.deletion_requested_at is null) is true`.as(
        'isEligible',
      ),
    ]);
  return db.selectFrom(candidates.as('candidate')).selectAll().orderBy('rank');
}

/** The draws in which a prize waits to be claimed, by `memberId` or by anyone. */
export async function listDrawIdsWithOffers(db: Database, memberId?: string): Promise<string[]> {
  // A literal, because a prepared statement's generic plan cannot match the partial index.
  const query = selectCandidates(db).where('status', '=', sql.lit('offered'));
  const offers = await (memberId ? query.where('memberId', '=', memberId) : query).execute();
  return [...new Set(offers.map(offer => offer.drawId))];
}
