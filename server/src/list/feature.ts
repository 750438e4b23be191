import { listRoutes } from '@punnet/domain/list';

import type { Feature } from '../platform/feature';
import { listAllItems, syncList } from './listItems';

export const listFeature: Feature = {
  registerRoutes(router, context) {
    router.handle(listRoutes.syncList, async ({ caller, body }) => ({
      items: await syncList(context, caller.memberId, body.items),
    }));
  },
  async exportMemberData({ db }, memberId) {
    return { shoppingList: await listAllItems(db, memberId) };
  },
};
