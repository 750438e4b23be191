import {
  type Card,
  CARD_BLOCKED,
  cardRoutes,
  cardSchema,
  createTokenRefresher,
  STALE_TOKEN,
  type StoredToken,
  storedTokenSchema,
  type TokenPair,
} from '@punnet/domain/card';
import isEqual from 'lodash/isEqual';

import { isRefusal } from '../../libs/apiError';
import type { DeviceValue } from '../../services/device';
import { getMemberStorageKey } from '../../services/memberStorage';
import type { Runtime } from '../../services/runtime';
import { createStoredValue } from '../../services/storedValue';

/** One member's card. It has its own storage keys, since the query cache may be dropped. */
export interface CardStore {
  memberId: string;
  card: DeviceValue<Card | null>;
  token: DeviceValue<StoredToken | null>;
  /** Fetches the number, points and status. */
  refreshCard: () => Promise<void>;
  refreshToken: () => Promise<void>;
  /** Discards the responses still in flight. */
  dispose: () => void;
}

export async function loadCardStore(
  { api, services }: Runtime,
  memberId: string,
): Promise<CardStore> {
  const card = createStoredValue<Card | null>(services.storage, {
    key: getMemberStorageKey(memberId, 'card'),
    version: 1,
    schema: cardSchema.nullable(),
    initialValue: null,
  });
  const tokenKey = getMemberStorageKey(memberId, 'card-token');
  const token = createStoredValue<StoredToken | null>(services.storage, {
    key: tokenKey,
    version: 1,
    schema: storedTokenSchema.nullable(),
    initialValue: null,
  });
  let latestCardRequestId = 0;

  async function activateToken(activate: string): Promise<TokenPair | null> {
    try {
      return await api.call(cardRoutes.refreshToken, { body: { activate } });
    } catch (error) {
      if (isRefusal(error, STALE_TOKEN) || isRefusal(error, CARD_BLOCKED)) {
        return null;
      }
      throw error;
    }
  }

  async function saveToken(value: StoredToken | null): Promise<void> {
    try {
      await token.commit(value);
    } catch {
      // On a full disk it is kept in memory only. The stored one is about to be revoked.
      await Promise.allSettled([services.storage.removeItem(tokenKey), token.set(value)]);
    }
  }

  const refresher = createTokenRefresher({
    getStoredToken: token.get,
    saveToken,
    activateToken,
    fetchCurrentPair: () => api.call(cardRoutes.refreshToken, { body: { keep: true } }),
  });

  async function refreshCard(): Promise<void> {
    const requestId = ++latestCardRequestId;
    const fetchedCard = await api.call(cardRoutes.getCard);
    if (requestId === latestCardRequestId && !isEqual(fetchedCard, card.get())) {
      await card.set(fetchedCard);
    }
  }

  function dispose(): void {
    latestCardRequestId += 1;
    refresher.cancel();
  }

  await Promise.all([card.load(), token.load()]);
  return { memberId, card, token, refreshCard, refreshToken: refresher.refresh, dispose };
}
