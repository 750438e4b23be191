import type { SignUpDetails } from '@punnet/domain/auth';
import type { Member, MemberUpdate } from '@punnet/domain/members';

import { createCard } from '../card/cards';
import type { Database } from '../platform/database/connection';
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

/** Keeps the store from being archived or deleted until `transaction` ends. */
async function lockListedStore(transaction: Database, storeId: string): Promise<void> {
  const store = await transaction
    .selectFrom('store')
    .select('id')
    .where('id', '=', storeId)
    .where('isArchived', '=', false)
    .forShare()
    .executeTakeFirst();
  if (!store) {
    throw new HttpError(422, 'unknown_store', 'We couldn’t find that store.', 'favouriteStoreId');
  }
}

export async function updateMember(
  transaction: Database,
  memberId: string,
  update: MemberUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) {
    return;
  }
  if (update.favouriteStoreId) {
    await lockListedStore(transaction, update.favouriteStoreId);
  }
  await transaction
    .updateTable('member')
    .set({ ...update, postcode: update.postcode === '' ? null : update.postcode })
    .where('id', '=', memberId)
    .execute();
}

export async function clearFavouriteStore(transaction: Database, storeId: string): Promise<void> {
  await transaction
    .updateTable('member')
    .set({ favouriteStoreId: null })
    .where('favouriteStoreId', '=', storeId)
    .execute();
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
