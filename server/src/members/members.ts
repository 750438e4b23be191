import type { SignUpDetails } from '@punnet/domain/auth';
import type { Member, MemberUpdate } from '@punnet/domain/members';

import { createCard } from '../card/cards';
import { type Database, isConstraintViolation } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';

export async function getMember(db: Database, memberId: string): Promise<Member> {
  const row = await db
    .selectFrom('member')
    .select([
      'id',
      'email',
      'firstName',
      'postcode',
      'favouriteStoreId',
      'marketingConsent',
      'notifyOffers',
      'notifyDraws',
      'notifyRewards',
      'createdAt',
    ])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findMemberIdByEmail(
  db: Database,
  email: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('member')
    .select('id')
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return row?.id;
}

/** Creates a member and their card, and returns the member's id. */
export async function createMember(
  transaction: Database,
  details: SignUpDetails & { email: string },
  now: Date,
): Promise<string> {
  const deletedAccount = await transaction
    .selectFrom('member')
    .select('participantId')
    .where('email', '=', details.email)
    .where('deletionRequestedAt', 'is not', null)
    .executeTakeFirst();

  const { id } = await transaction
    .insertInto('member')
    .values({
      participantId: deletedAccount?.participantId,
      email: details.email,
      firstName: details.firstName,
      postcode: details.postcode || null,
      marketingConsent: details.marketingConsent ?? false,
      rulesAcceptedAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await createCard(transaction, id);
  return id;
}

export async function updateMember(
  db: Database,
  memberId: string,
  update: MemberUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) {
    return;
  }
  try {
    await db
      .updateTable('member')
      .set({ ...update, postcode: update.postcode === '' ? null : update.postcode })
      .where('id', '=', memberId)
      .execute();
  } catch (error) {
    if (isConstraintViolation(error, 'member_favourite_store_id_fkey')) {
      throw new HttpError(422, 'unknown_store', 'We couldn’t find that store.', 'favouriteStoreId');
    }
    throw error;
  }
}

export async function markMemberDeleted(db: Database, memberId: string, now: Date): Promise<void> {
  await db
    .updateTable('member')
    .set({ deletionRequestedAt: now })
    .where('id', '=', memberId)
    .execute();
}

export async function deleteMembers(db: Database, memberIds: string[]): Promise<void> {
  await db.deleteFrom('member').where('id', 'in', memberIds).execute();
}
