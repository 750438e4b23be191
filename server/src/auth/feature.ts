import { authRoutes } from '@punnet/domain/auth';

import { revokeCardToken } from '../card/tokens';
import type { Feature } from '../platform/feature';
import { readBearerToken } from '../platform/http/callers';
import { createIpLimit } from './ipLimit';
import { deleteExpiredSessions, deleteSession, exportSessions } from './sessions';
import { signIn } from './signIn';
import { queueCodeMail, sendSignInCodeJob } from './signInCodeMail';
import { deleteExpiredSignInCodes } from './signInCodes';

export const authFeature: Feature = {
  registerRoutes(router, context) {
    const { db, settings } = context;
    const ipLimit = createIpLimit(settings);

    router.handle(
      authRoutes.requestCode,
      async ({ body }) => {
        await queueCodeMail(context, body.email, 'member');
        return {};
      },
      ipLimit,
    );

    router.handle(authRoutes.verifyCode, ({ body }) => signIn(context, body), ipLimit);

    router.handle(authRoutes.signOut, async ({ caller, request }) => {
      await db.transaction().execute(async transaction => {
        await deleteSession(transaction, readBearerToken(request));
        await revokeCardToken(transaction, caller.cardId);
      });
      return {};
    });
  },
  jobs: [sendSignInCodeJob],
  scheduledTasks: [
    { name: 'delete-expired-sessions', run: deleteExpiredSessions },
    { name: 'delete-expired-sign-in-codes', run: deleteExpiredSignInCodes },
  ],
  exportMemberData: exportSessions,
};
