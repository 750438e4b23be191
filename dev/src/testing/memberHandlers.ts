import { authRoutes, type Session } from '@punnet/domain/auth';
import { type Card, CARD_TOKEN_LIFETIME_MS, cardRoutes, STALE_TOKEN } from '@punnet/domain/card';
import { chainRoutes, DEFAULT_CHAIN_SETTINGS } from '@punnet/domain/chain';
import { memberRoutes } from '@punnet/domain/members';

import { type MemoryApi, Refusal } from './memoryApi';

export const TEST_CODE = '123456';
export const TEST_CARD: Card = { number: '2900417368252', points: 342, status: 'active' };
export const TEST_SESSION: Session = {
  token: 'test-session',
  member: {
    id: '7b0c8a52-3f0e-4c47-9a55-1d2e3f4a5b6c',
    email: 'ana@example.com',
    firstName: 'Ana',
    postcode: null,
    favouriteStoreId: null,
    marketingConsent: false,
    notifyOffers: true,
    notifyDraws: true,
    notifyRewards: true,
    createdAt: '2026-03-14T09:00:00.000Z',
  },
};

/** Handles the routes that every start of the app calls, for one member. */
export function addMemberHandlers(api: MemoryApi): void {
  let { member } = TEST_SESSION;
  let tokenSerial = 0;
  const formatToken = (serial: number): string => `${TEST_CARD.number}-${serial}`;

  api.handle(chainRoutes.getHealth, () => ({ status: 'ok' as const }));
  api.handle(chainRoutes.getChainSettings, () => DEFAULT_CHAIN_SETTINGS);

  api.handle(authRoutes.requestCode, () => ({}));
  api.handle(authRoutes.verifyCode, ({ body }) => {
    if (body.code !== TEST_CODE) {
      throw new Refusal(422, 'code_incorrect', 'That code isn’t right.');
    }
    api.sessionTokens.add(TEST_SESSION.token);
    return { token: TEST_SESSION.token, member };
  });
  api.handle(authRoutes.signOut, () => {
    api.sessionTokens.clear();
    return {};
  });

  api.handle(memberRoutes.getAccount, () => member);
  api.handle(memberRoutes.updateAccount, ({ body }) => {
    member = { ...member, ...body };
    return member;
  });

  api.handle(cardRoutes.getCard, () => TEST_CARD);
  api.handle(cardRoutes.refreshToken, ({ body }) => {
    if (body?.activate === formatToken(tokenSerial + 1)) {
      tokenSerial += 1;
    }
    if (body?.activate && body.activate !== formatToken(tokenSerial)) {
      throw new Refusal(409, STALE_TOKEN);
    }
    return {
      token: formatToken(tokenSerial),
      next: formatToken(tokenSerial + 1),
      expiresAt: new Date(api.clock.now() + CARD_TOKEN_LIFETIME_MS).toISOString(),
    };
  });
}
