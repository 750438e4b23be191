import formBody from '@fastify/formbody';
import { privacyRoutes } from '@punnet/domain/privacy';

import type { ServerContext } from '../platform/context';
import type { Feature } from '../platform/feature';
import { closeAccount, purgeDeletedAccounts } from './deletion';
import { registerDeletionPage } from './pages/deletionPage';
import { registerPageAssets } from './pages/layout';
import { registerUnsubscribePage } from './pages/unsubscribePage';

async function collectMemberData(
  context: ServerContext,
  features: Feature[],
  memberId: string,
): Promise<object> {
  const data = { exportedAt: context.clock.now() };
  for (const feature of features) {
    Object.assign(data, await feature.exportMemberData?.(context, memberId));
  }
  return data;
}

/** A member's download holds the sections that `features` export. */
export function createPrivacyFeature(features: Feature[]): Feature {
  return {
    registerRoutes(router, context) {
      const { db, clock } = context;

      router.handle(privacyRoutes.exportAccount, async ({ caller }) => {
        const data = await collectMemberData(context, features, caller.memberId);
        return Buffer.from(JSON.stringify(data, null, 2));
      });

      router.handle(privacyRoutes.deleteAccount, async ({ caller }) => {
        await db
          .transaction()
          .execute(transaction => closeAccount(transaction, caller.memberId, clock.now()));
        return {};
      });

      // Scoped, because any site can make a browser post a form: no other route may accept one.
      router.registerScope(pageRouter => {
        void pageRouter.http.register(formBody);
        registerPageAssets(pageRouter);
        registerDeletionPage(pageRouter, context);
        registerUnsubscribePage(pageRouter, context);
      });
    },
    scheduledTasks: [{ name: 'purge-deleted-accounts', run: purgeDeletedAccounts }],
  };
}
