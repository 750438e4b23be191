import { pointsRoutes } from '@punnet/domain/points';

import type { Feature } from '../platform/feature';
import { createPage, PAGE_QUERY_LIMIT } from '../platform/http/paging';
import { getBalance, listPointsEntries } from './history';

export const pointsFeature: Feature = {
  registerRoutes(router, { db }) {
    router.handle(pointsRoutes.listPointsEntries, async ({ caller: { memberId }, query }) => {
      const entries = await listPointsEntries(db, memberId, { ...query, limit: PAGE_QUERY_LIMIT });
      return { ...createPage(entries), ...(await getBalance(db, memberId)) };
    });
  },
  async exportMemberData({ db }, memberId) {
    return {
      pointsBalance: await getBalance(db, memberId),
      pointsHistory: await listPointsEntries(db, memberId),
    };
  },
};
