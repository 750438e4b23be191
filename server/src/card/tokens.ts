import { addMilliseconds } from '@punnet/domain/calendar';
import {
  CARD_TOKEN_LIFETIME_MS,
  STALE_TOKEN,
  type TokenPair,
  type TokenRequest,
} from '@punnet/domain/card';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { decodeToken, encodeToken, generateSerial } from './tokenFormat';

type CardIdentity = Pick<MemberCaller, 'cardId' | 'cardNumber'>;

interface TokenState {
  serial: number;
  expiresAt: Date;
}

/**
 * Brings the successor into force, or confirms the token already in force. Resolves to undefined,
 * with nothing changed, for any other serial.
 */
export async function activateSerial(
  db: Database,
  { cardId, serial }: { cardId: string; serial: number },
  now: Date,
): Promise<TokenState | undefined> {
  const { rows } = await sql<TokenState>`
    update card_token
    set serial = ${serial},
      expires_at = case when serial = ${serial}
        then expires_at else ${addMilliseconds(now, CARD_TOKEN_LIFETIME_MS)} end
    where card_id = ${cardId} and ${serial} in (serial, serial + 1) and expires_at > ${now}
    returning serial, expires_at
  `.execute(db);
  return rows[0];
}

/** Issues a token if none is live. A live one is kept or replaced by its successor. */
function issueToken(
  { db, clock }: ServerContext,
  cardId: string,
  liveTokenAction: 'keep' | 'rotate',
): Promise<TokenState> {
  const now = clock.now();
  const isLive = sql`card_token.expires_at > ${now}`;
  const live =
    liveTokenAction === 'keep'
      ? { serial: sql`card_token.serial`, expiresAt: sql`card_token.expires_at` }
      : { serial: sql`card_token.serial + 1`, expiresAt: sql`excluded.expires_at` };

  return db
    .insertInto('cardToken')
    .values({
      cardId,
      serial: generateSerial(),
      expiresAt: addMilliseconds(now, CARD_TOKEN_LIFETIME_MS),
    })
    .onConflict(conflict =>
      conflict.column('cardId').doUpdateSet({
        serial: sql`case when ${isLive} then ${live.serial} else excluded.serial end`,
        expiresAt: sql`case when ${isLive} then ${live.expiresAt} else excluded.expires_at end`,
      }),
    )
    .returning(['serial', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

async function activateToken(
  { db, clock, settings }: ServerContext,
  { cardId, cardNumber }: CardIdentity,
  token: string,
): Promise<TokenState> {
  const claims = decodeToken(settings.appSecret, token);
  const state =
    claims?.cardNumber === cardNumber &&
    (await activateSerial(db, { cardId, serial: claims.serial }, clock.now()));
  if (!state) {
    throw new HttpError(409, STALE_TOKEN, 'That code has been replaced by a newer one.');
  }
  return state;
}

export async function refreshCardToken(
  context: ServerContext,
  card: CardIdentity,
  { activate, keep }: TokenRequest,
): Promise<TokenPair> {
  const { serial, expiresAt } =
    activate === undefined
      ? await issueToken(context, card.cardId, keep ? 'keep' : 'rotate')
      : await activateToken(context, card, activate);

  const { appSecret } = context.settings;
  return {
    token: encodeToken(appSecret, { cardNumber: card.cardNumber, serial }),
    next: encodeToken(appSecret, { cardNumber: card.cardNumber, serial: serial + 1 }),
    expiresAt: expiresAt.toISOString(),
  };
}

/** Invalidates the token in force and its successor. */
export async function revokeCardToken(db: Database, cardId: string): Promise<void> {
  await db.deleteFrom('cardToken').where('cardId', '=', cardId).execute();
}
