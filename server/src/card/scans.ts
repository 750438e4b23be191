import { addMilliseconds, MINUTE_MS } from '@punnet/domain/calendar';
import { CARD_BLOCKED } from '@punnet/domain/card';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { activateSerials } from './activations';
import { selectCardIdByNumber } from './cards';
import { decodeToken } from './tokenFormat';

const SCAN_LIFETIME_MS = 30 * MINUTE_MS;

export interface Scan {
  scanId: string;
  memberId: string;
  cardNumber: string;
  firstName: string;
  points: number;
}

function createTokenExpiredError(): HttpError {
  const message = 'This code is out of date. Open My Card to get a new one.';
  return new HttpError(422, 'token_expired', message, 'token');
}

/** Checks a token that a till read, and records the scan. Throws 422 with the reason otherwise. */
export async function scanCard(
  { db, clock, settings }: ServerContext,
  storeId: string,
  token: string,
): Promise<Scan> {
  const claims = decodeToken(settings.appSecret, token);
  if (!claims) {
    throw new HttpError(422, 'token_invalid', 'This is not a Punnet card code.', 'token');
  }

  const card = await db
    .selectFrom('card')
    .innerJoin('member', 'member.id', 'card.memberId')
    .select(['card.id', 'card.memberId', 'card.number', 'card.status', 'card.points'])
    .select('member.firstName')
    .where('card.id', '=', selectCardIdByNumber(claims.cardNumber))
    .where('member.deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (card?.status !== 'active') {
    throw new HttpError(422, CARD_BLOCKED, 'This card is unavailable.', 'token');
  }
  const isReplaced = card.number !== claims.cardNumber;
  if (isReplaced) {
    throw createTokenExpiredError();
  }

  const now = clock.now();
  const [tokenState] = await activateSerials(db, [{ cardId: card.id, serial: claims.serial }], now);
  if (!tokenState) {
    throw createTokenExpiredError();
  }

  const scan = await db
    .insertInto('cardScan')
    .values({ cardId: card.id, storeId, expiresAt: addMilliseconds(now, SCAN_LIFETIME_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();

  const { memberId, firstName, points } = card;
  return { scanId: scan.id, memberId, cardNumber: claims.cardNumber, firstName, points };
}

/** Throws 422 unless the scan was made in this store, has not expired and its card is usable. */
export async function getScannedMemberId(
  db: Database,
  { scanId, storeId }: { scanId: string; storeId: string },
  now: Date,
): Promise<string> {
  const card = await db
    .selectFrom('cardScan')
    .innerJoin('card', 'card.id', 'cardScan.cardId')
    .innerJoin('member', 'member.id', 'card.memberId')
    .select(['card.memberId', 'card.status', 'member.deletionRequestedAt'])
    .where('cardScan.id', '=', scanId)
    .where('cardScan.storeId', '=', storeId)
    .where('cardScan.expiresAt', '>', now)
    .executeTakeFirst();
  if (!card) {
    throw new HttpError(422, 'scan_expired', 'Please scan the card again.', 'scanId');
  }
  if (card.status !== 'active' || card.deletionRequestedAt) {
    throw new HttpError(422, CARD_BLOCKED, 'This card is unavailable.', 'scanId');
  }
  return card.memberId;
}

export async function deleteExpiredScans({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('cardScan').where('expiresAt', '<=', clock.now()).execute();
}
