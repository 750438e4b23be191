import { addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { PURGE_DELAY_DAYS } from '@punnet/domain/privacy';
import { sql } from 'kysely';

import { deleteMemberSessions } from '../auth/sessions';
import { closeCard } from '../card/closeCard';
import { deleteMembers, markMemberDeleted } from '../members/members';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';

const PURGE_BATCH_SIZE = 100;

/** Stops every session and the card. The data stays until `purgeDeletedAccounts` removes it. */
export async function closeAccount(
  transaction: Database,
  memberId: string,
  now: Date,
): Promise<void> {
  await closeCard(transaction, memberId);
  await markMemberDeleted(transaction, memberId, now);
  await deleteMemberSessions(transaction, memberId);
}

// pg-boss keeps finished jobs for days, and has no call that deletes jobs by their data.
async function deleteJobs(transaction: Database, rowIds: string[]): Promise<void> {
  await sql`delete from pgboss.job where data ->> 'id' = any(${rowIds})`.execute(transaction);
  await sql`delete from pgboss.archive where data ->> 'id' = any(${rowIds})`.execute(transaction);
}

/** Returns the count of purged accounts. Foreign keys cascade to the rest of their data. */
async function purgeBatch(transaction: Database, cutoff: Date): Promise<number> {
  const accounts = await transaction
    .selectFrom('member')
    .innerJoin('card', 'card.memberId', 'member.id')
    .select(['member.id as memberId', 'card.id as cardId'])
    .where('member.deletionRequestedAt', '<=', cutoff)
    .limit(PURGE_BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  if (accounts.length > 0) {
    const memberIds = accounts.map(account => account.memberId);
    const cardIds = accounts.map(account => account.cardId);
    await deleteMembers(transaction, memberIds);
    await deleteJobs(transaction, [...memberIds, ...cardIds]);
  }
  return accounts.length;
}

export async function purgeDeletedAccounts({ db, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -PURGE_DELAY_DAYS * DAY_MS);
  let purgedCount: number;
  do {
    purgedCount = await db.transaction().execute(transaction => purgeBatch(transaction, cutoff));
  } while (purgedCount === PURGE_BATCH_SIZE);
}
