import type { CandidateStatus, DrawEntry, EntryOutcome } from '@punnet/domain/draws';
import { sql } from 'kysely';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import { createNotFoundError } from '../platform/http/httpError';
import { expandBaskets } from './baskets';

type EntryContext = Pick<ServerContext, 'db' | 'clock' | 'settings'>;

interface OutcomeColumns {
  drawnAt: Date | null;
  status: CandidateStatus | null;
  usedAt: Date | null;
  expiresOn: string | null;
}

function getOutcome(
  { drawnAt, status, usedAt, expiresOn }: OutcomeColumns,
  today: string,
): EntryOutcome {
  if (drawnAt === null) {
    return 'pending';
  }
  if (status === null || status === 'reserve') {
    return 'lost';
  }
  if (status === 'skipped') {
    return 'forfeited';
  }
  if (usedAt) {
    return 'collected';
  }
  return expiresOn !== null && expiresOn < today ? 'expired' : status;
}

/** A member's entries in `drawIds`, or in every draw, newest first. */
export async function listEntries(
  context: EntryContext,
  memberId: string,
  drawIds?: string[],
): Promise<DrawEntry[]> {
  const { db } = context;
  const today = getChainDate(context);
  const rows = await db
    .selectFrom('drawEntry as entry')
    .innerJoin('draw', 'draw.id', 'entry.drawId')
    .leftJoin('drawCandidate as candidate', join =>
      join
        .onRef('candidate.drawId', '=', 'entry.drawId')
        .onRef('candidate.ticketCode', '=', 'entry.ticketCode'),
    )
    .leftJoin('store', 'store.id', 'candidate.storeId')
    .leftJoin('reward', 'reward.id', 'candidate.rewardId')
    .select(({ fn }) => [
      'entry.drawId',
      'entry.ticketCode',
      'entry.source',
      'entry.createdAt',
      fn.coalesce('entry.basket', 'draw.houseBasket').as('basket'),
      sql<boolean>`draw.kind = 'basket' and entry.basket is null`.as('isHouseBasket'),
      'draw.drawnAt',
      'candidate.status',
      'candidate.claimBy',
      'candidate.rewardId',
      'store.name as storeName',
      'reward.usedAt',
      'reward.expiresOn',
    ])
    .where('entry.memberId', '=', memberId)
    .$if(drawIds !== undefined, query =>
      query.where('entry.drawId', '=', sql<string>`any(${drawIds})`),
    )
    .orderBy('entry.createdAt', 'desc')
    .execute();

  return (await expandBaskets(db, rows)).map(({ drawnAt, status, usedAt, expiresOn, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    claimBy: row.claimBy?.toISOString() ?? null,
    won: drawnAt && (status === 'offered' || status === 'claimed'),
    outcome: getOutcome({ drawnAt, status, usedAt, expiresOn }, today),
  }));
}

export async function getEntry(
  context: EntryContext,
  memberId: string,
  drawId: string,
): Promise<DrawEntry> {
  const [entry] = await listEntries(context, memberId, [drawId]);
  if (!entry) {
    throw createNotFoundError('entry');
  }
  return entry;
}
