import { randomInt } from 'node:crypto';

import { appendCheckDigit, type Card, CARD_BLOCKED } from '@punnet/domain/card';

import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';

/** GS1 reserves this prefix for numbers used within one company. */
const CARD_NUMBER_PREFIX = '29';

function generateCardNumber(): string {
  return appendCheckDigit(CARD_NUMBER_PREFIX + String(randomInt(1e10)).padStart(10, '0'));
}

export async function createCard(transaction: Database, memberId: string): Promise<void> {
  const inserted = await transaction
    .insertInto('card')
    .values({ memberId, number: generateCardNumber() })
    .onConflict(conflict => conflict.column('number').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    await createCard(transaction, memberId);
  }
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
