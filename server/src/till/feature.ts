import { tillRoutes } from '@punnet/domain/till';

import { scanCard } from '../card/scans';
import { getChainDate } from '../chain/chainDate';
import { getOfferSchedule } from '../offers/offerSchedule';
import type { Feature } from '../platform/feature';
import { createReceiptHandler } from '../receipts/postReceipt';
import { redeemReward } from '../rewards/redemptions';
import { listAvailableRewards } from '../rewards/rewards';
import { getStore } from '../stores/stores';
import { cancelSale } from './cancelSale';

export const tillFeature: Feature = {
  registerRoutes(router, context) {
    const postReceipt = createReceiptHandler(context);

    router.handle(tillRoutes.validateCard, async ({ caller, body }) => {
      const { memberId, ...scan } = await scanCard(context, caller.storeId, body.token);
      const rewards = await listAvailableRewards(context.db, memberId, getChainDate(context));
      return { ...scan, rewards };
    });

    router.handle(tillRoutes.listMemberPrices, async ({ caller }) => {
      const { offers } = await getOfferSchedule(context, await getStore(context, caller.storeId));
      return { items: offers.map(offer => ({ ...offer, code: offer.productCode })) };
    });

    router.handle(tillRoutes.redeemReward, async ({ caller, body, reply }) => {
      const { reward, isRepeat } = await redeemReward(context, caller.storeId, body);
      void reply.code(isRepeat ? 200 : 201);
      return reward;
    });

    router.handle(tillRoutes.cancelSale, async ({ caller, params }) => {
      await cancelSale(context, caller.storeId, params.reference);
      return {};
    });

    router.handle(tillRoutes.postReceipt, async ({ caller, body, reply }) => {
      const { id, pointsEarned, isRepeat } = await postReceipt(caller.storeId, body);
      void reply.code(isRepeat ? 200 : 201);
      return { id, pointsEarned };
    });
  },
};
