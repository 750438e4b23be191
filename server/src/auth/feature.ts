import { authRoutes } from '@punnet/domain/auth';

import { revokeCardToken } from '../card/tokens';
import type { Feature } from '../platform/feature';
import { deleteExpiredSessions, deleteSession } from './sessions';
import { signIn } from './signIn';
import { sendSignInCodeJob } from './signInCodeMail';
import { deleteExpiredSignInCodes, issueSignInCode } from './signInCodes';

export const authFeature: Feature = {
  registerRoutes(router, context) {
    const { db, clock, jobs, settings } = context;
    const rateLimit = { max: settings.signInRequestsPerIpPerMinute, timeWindow: '1 minute' };
    const ipLimit = { config: { rateLimit } };

    router.handle(
      authRoutes.requestCode,
      async ({ body }) => {
        await db.transaction().execute(async transaction => {
          const codeId = await issueSignInCode(transaction, body.email, clock.now());
          await jobs.enqueue(transaction, sendSignInCodeJob, [codeId]);
        });
        return {};
      },
      ipLimit,
    );

    router.handle(authRoutes.verifyCode, ({ body }) => signIn(context, body), ipLimit);

    router.handle(authRoutes.signOut, async ({ caller }) => {
      await db.transaction().execute(async transaction => {
        await deleteSession(transaction, caller.sessionHash);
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
};
