import { rewardRoutes } from '@punnet/domain/rewards';

import { getChainDate } from '../chain/chainDate';
import type { Feature } from '../platform/feature';
import { getReward, getRewardPage } from './rewards';

export const rewardsFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(rewardRoutes.listRewards, ({ caller: { memberId }, query }) =>
      getRewardPage(context.db, { ...query, memberId }, getChainDate(context)),
    );

    router.handle(rewardRoutes.getReward, ({ caller: { memberId }, params }) =>
      getReward(context.db, { memberId, rewardId: params.id }, getChainDate(context)),
    );
  },
  async exportMemberData({ db }, memberId) {
    const rewards = await db
      .selectFrom('reward')
      .select(['title', 'kind', 'source', 'valueCents', 'contents'])
      .select(['createdAt', 'expiresOn', 'usedAt'])
      .where('memberId', '=', memberId)
      .orderBy('createdAt')
      .execute();
    return { rewards };
  },
};
