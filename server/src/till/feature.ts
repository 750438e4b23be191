import { tillRoutes } from '@punnet/domain/till';

import { scanCard } from '../card/scans';
import { getChainDate } from '../chain/chainDate';
import { getOfferSchedule } from '../offers/offerSchedule';
import type { Feature } from '../platform/feature';
import { listAvailableRewards } from '../rewards/rewards';
import { getStore } from '../stores/stores';

export const tillFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(tillRoutes.validateCard, async ({ caller, body }) => {
      const { memberId, ...scan } = await scanCard(context, caller.storeId, body.token);
      const rewards = await listAvailableRewards(context.db, memberId, getChainDate(context));
      return { ...scan, rewards };
    });

    router.handle(tillRoutes.listMemberPrices, async ({ caller }) => {
      const { offers } = await getOfferSchedule(context, await getStore(context, caller.storeId));
      return { items: offers.map(offer => ({ ...offer, code: offer.productCode })) };
    });
  },
};
