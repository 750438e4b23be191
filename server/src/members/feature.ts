import { memberRoutes } from '@punnet/domain/members';

import type { Feature } from '../platform/feature';
import { exportProfileAndCard } from './memberExport';
import { getMember, updateMember } from './members';
import { queueOffersMail, sendOffersMailJob } from './offersMail';

export const membersFeature: Feature = {
  registerRoutes(router, { db }) {
    router.handle(memberRoutes.getAccount, ({ caller }) => getMember(db, caller.memberId));

    router.handle(memberRoutes.updateAccount, async ({ caller, body }) => {
      await db
        .transaction()
        .execute(transaction => updateMember(transaction, caller.memberId, body));
      return getMember(db, caller.memberId);
    });
  },
  jobs: [sendOffersMailJob],
  scheduledTasks: [{ name: 'queue-offers-mail', run: queueOffersMail }],
  exportMemberData: exportProfileAndCard,
};
