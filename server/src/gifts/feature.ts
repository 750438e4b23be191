import { giftRoutes } from '@punnet/domain/gifts';

import type { Feature } from '../platform/feature';
import { queueExpiryReminders, sendExpiryReminderJob } from '../rewards/expiryReminders';
import { deliverDueGifts } from './delivery';
import { listUpcomingGifts } from './upcomingGifts';

export const giftsFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(giftRoutes.listUpcomingGifts, async ({ caller }) => ({
      items: await listUpcomingGifts(context, caller),
    }));
  },
  jobs: [sendExpiryReminderJob],
  scheduledTasks: [
    { name: 'deliver-gifts', run: deliverDueGifts },
    { name: 'queue-expiry-reminders', run: queueExpiryReminders },
  ],
  async exportMemberData({ db }, memberId) {
    const gifts = await db
      .selectFrom('giftDelivery')
      .innerJoin('giftCampaign', 'giftCampaign.id', 'giftDelivery.campaignId')
      .select(['name', 'deliveredAt'])
      .where('memberId', '=', memberId)
      .orderBy('deliveredAt')
      .execute();
    return { gifts };
  },
};
