import { addMilliseconds } from '@punnet/domain/calendar';
import { CARD_TOKEN_LIFETIME_MS } from '@punnet/domain/card';
import { sql } from 'kysely';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { buildBatchArray } from '../platform/database/batchedQuery';
import type { Database } from '../platform/database/connection';

export interface Activation {
  cardId: string;
  serial: number;
}

export interface TokenState {
  serial: number;
  expiresAt: Date;
}

/**
 * Each activation brings the successor into force, or confirms the token already in force. Its
 * result is undefined, with nothing changed, for any other serial.
 */
export async function activateSerials(
  db: Database,
  activations: readonly Activation[],
  now: Date,
): Promise<(TokenState | undefined)[]> {
  // One statement can update a row only once.
  if (uniqBy(activations, 'cardId').length < activations.length) {
    const results = activations.map(activation => activateSerials(db, [activation], now));
    return (await Promise.all(results)).flat();
  }

  // Sorted, so that concurrent statements lock rows in the same order.
  const sortedActivations = sortBy(activations, 'cardId');
  const cardIds = buildBatchArray(map(sortedActivations, 'cardId'), 'uuid');
  const serials = buildBatchArray(map(sortedActivations, 'serial'), 'bigint');
  const { rows } = await sql<Activation & TokenState>`
    update card_token token
    set serial = activation.serial,
      expires_at = case when token.serial = activation.serial
        then expires_at else ${addMilliseconds(now, CARD_TOKEN_LIFETIME_MS)} end
    from unnest(${cardIds}, ${serials}) as activation (card_id, serial)
    where token.card_id = activation.card_id
      and activation.serial in (token.serial, token.serial + 1)
      and expires_at > ${now}
    returning token.card_id, token.serial, expires_at
  `.execute(db);
  return activations.map(({ cardId }) => rows.find(row => row.cardId === cardId));
}
