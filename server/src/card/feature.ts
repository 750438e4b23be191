import { cardRoutes } from '@punnet/domain/card';

import type { Feature } from '../platform/feature';
import { assertCardActive, getCard, listReplacedCardNumbers } from './cards';
import { deleteExpiredScans } from './scans';
import { createTokenRefreshHandler } from './tokens';

export const cardFeature: Feature = {
  registerRoutes(router, context) {
    const refreshCardToken = createTokenRefreshHandler(context);

    router.handle(cardRoutes.getCard, ({ caller }) => getCard(context.db, caller.cardId));

    router.handle(cardRoutes.refreshToken, ({ caller, body }) => {
      assertCardActive(caller);
      return refreshCardToken(caller, body ?? {});
    });
  },
  scheduledTasks: [{ name: 'delete-expired-scans', run: deleteExpiredScans }],
  async exportMemberData({ db }, memberId) {
    return { replacedCardNumbers: await listReplacedCardNumbers(db, memberId) };
  },
};
