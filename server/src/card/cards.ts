import { randomInt } from 'node:crypto';

import { appendCheckDigit, type Card, CARD_BLOCKED } from '@punnet/domain/card';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { revokeCardToken } from './tokens';

/** GS1 reserves this prefix for numbers used within one company. */
const CARD_NUMBER_PREFIX = '29';

/** The id of the card that has `cardNumber`, or had it before a replacement. */
export function selectCardIdByNumber(
  cardNumber: string | RawBuilder<string>,
): RawBuilder<string | null> {
  return sql`coalesce(
    (select id from card where number = ${cardNumber}),
    (select card_id from replaced_card_number where number = ${cardNumber})
  )`;
}

async function generateUnusedCardNumber(db: Database): Promise<string> {
  const number = appendCheckDigit(CARD_NUMBER_PREFIX + String(randomInt(1e10)).padStart(10, '0'));
  const { cardId } = await db
    .selectNoFrom(selectCardIdByNumber(number).as('cardId'))
    .executeTakeFirstOrThrow();
  return cardId ? generateUnusedCardNumber(db) : number;
}

export async function createCard(transaction: Database, memberId: string): Promise<void> {
  const number = await generateUnusedCardNumber(transaction);
  await transaction.insertInto('card').values({ memberId, number }).execute();
}

/**
 * Gives a card a new number and unblocks it. Its points stay, and receipts posted to the old number
 * still reach it, but its QR code and open scans stop working. Returns the new number.
 */
export async function replaceCard(transaction: Database, cardId: string): Promise<string> {
  const oldCard = await transaction
    .selectFrom('card')
    .select('number')
    .where('id', '=', cardId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const number = await generateUnusedCardNumber(transaction);

  await transaction
    .insertInto('replacedCardNumber')
    .values({ cardId, number: oldCard.number })
    .execute();
  await transaction
    .updateTable('card')
    .set({ number, status: 'active' })
    .where('id', '=', cardId)
    .execute();
  await transaction.deleteFrom('cardScan').where('cardId', '=', cardId).execute();
  await revokeCardToken(transaction, cardId);
  return number;
}

export async function listReplacedCardNumbers(db: Database, memberId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('replacedCardNumber')
    .innerJoin('card', 'card.id', 'replacedCardNumber.cardId')
    .select('replacedCardNumber.number')
    .where('card.memberId', '=', memberId)
    .execute();
  return rows.map(row => row.number);
}

export function getCard(db: Database, cardId: string): Promise<Card> {
  return db
    .selectFrom('card')
    .select(['number', 'points', 'status'])
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow();
}

export function assertCardActive({ cardStatus }: Pick<MemberCaller, 'cardStatus'>): void {
  if (cardStatus === 'blocked') {
    throw new HttpError(403, CARD_BLOCKED, 'Your card is unavailable. Please ask in any store.');
  }
}
