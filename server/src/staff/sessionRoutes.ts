import type { CookieSerializeOptions } from '@fastify/cookie';
import { SECOND_MS } from '@punnet/domain/calendar';
import { OFFICE_API_PATH, officeSessionRoutes, STAFF_SESSION_COOKIE } from '@punnet/domain/office';

import { createIpLimit } from '../auth/ipLimit';
import { queueCodeMail } from '../auth/signInCodeMail';
import { consumeSignInCode } from '../auth/signInCodes';
import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Router } from '../platform/http/router';
import { createStaffSession, deleteStaffSession, STAFF_SESSION_LIFETIME_MS } from './staffSessions';

export function registerSessionRoutes(router: Router, context: ServerContext): void {
  const { db, clock, settings } = context;
  const ipLimit = createIpLimit(settings);
  const cookieOptions: CookieSerializeOptions = {
    path: OFFICE_API_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: STAFF_SESSION_LIFETIME_MS / SECOND_MS,
  };

  // Every address gets a code, so only its owner can learn whether it belongs to staff.
  router.handle(
    officeSessionRoutes.requestCode,
    async ({ body }) => {
      await queueCodeMail(context, body.email, 'staff');
      return {};
    },
    ipLimit,
  );

  router.handle(
    officeSessionRoutes.signIn,
    async ({ body, reply }) => {
      const token = await consumeSignInCode(context, body, 'staff', transaction =>
        createStaffSession(transaction, body.email, clock.now()),
      );
      void reply.setCookie(STAFF_SESSION_COOKIE, token, cookieOptions);
      return {};
    },
    ipLimit,
  );

  router.handle(officeSessionRoutes.getSession, ({ caller: { email, role } }) => ({
    email,
    role,
    chain: settings.chain,
    today: getChainDate(context),
  }));

  router.handle(officeSessionRoutes.signOut, async ({ caller, reply }) => {
    await deleteStaffSession(db, caller.sessionHash);
    void reply.clearCookie(STAFF_SESSION_COOKIE, cookieOptions);
    return {};
  });
}
