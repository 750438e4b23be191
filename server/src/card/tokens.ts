import { addMilliseconds } from '@punnet/domain/calendar';
import {
  CARD_TOKEN_LIFETIME_MS,
  STALE_TOKEN,
  type TokenPair,
  type TokenRequest,
} from '@punnet/domain/card';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import { createBatchedQuery } from '../platform/database/batchedQuery';
import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { activateSerials, type Activation, type TokenState } from './activations';
import { decodeToken, encodeToken, generateSerial } from './tokenFormat';

type CardIdentity = Pick<MemberCaller, 'cardId' | 'cardNumber'>;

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

export function createTokenRefreshHandler(
  context: ServerContext,
): (card: CardIdentity, request: TokenRequest) => Promise<TokenPair> {
  const { db, clock } = context;
  const { appSecret } = context.settings;
  const activateSerial = createBatchedQuery((activations: readonly Activation[]) =>
    activateSerials(db, activations, clock.now()),
  );

  async function activateToken(
    { cardId, cardNumber }: CardIdentity,
    token: string,
  ): Promise<TokenState> {
    const claims = decodeToken(appSecret, token);
    const state =
      claims?.cardNumber === cardNumber &&
      (await activateSerial({ cardId, serial: claims.serial }));
    if (!state) {
      throw new HttpError(409, STALE_TOKEN, 'That code has been replaced by a newer one.');
    }
    return state;
  }

  return async (card, { activate, keep }) => {
    const { serial, expiresAt } =
      activate === undefined
        ? await issueToken(context, card.cardId, keep ? 'keep' : 'rotate')
        : await activateToken(card, activate);
    return {
      token: activate ?? encodeToken(appSecret, { cardNumber: card.cardNumber, serial }),
      next: encodeToken(appSecret, { cardNumber: card.cardNumber, serial: serial + 1 }),
      expiresAt: expiresAt.toISOString(),
    };
  };
}

/** Invalidates the token in force and its successor. */
export async function revokeCardToken(db: Database, cardId: string): Promise<void> {
  await db.deleteFrom('cardToken').where('cardId', '=', cardId).execute();
}
