import { type Session, SIGN_UP_REQUIRED, type Verification } from '@punnet/domain/auth';

import { createMember, findMemberIdByEmail, getMember } from '../members/members';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { createSession } from './sessions';
import { consumeSignInCode } from './signInCodes';

async function signUp(
  transaction: Database,
  verification: Verification,
  now: Date,
): Promise<string> {
  const { firstName, acceptRules } = verification;
  if (!firstName || !acceptRules) {
    throw new HttpError(
      422,
      SIGN_UP_REQUIRED,
      'To join, give your first name and accept the rules.',
    );
  }
  return createMember(transaction, { ...verification, firstName, acceptRules }, now);
}

/** Opens a session for the owner of the address, creating the member if there is none. */
export function signIn(context: ServerContext, verification: Verification): Promise<Session> {
  return consumeSignInCode(context, verification, 'member', async transaction => {
    const now = context.clock.now();
    const memberId =
      (await findMemberIdByEmail(transaction, verification.email)) ??
      (await signUp(transaction, verification, now));
    return {
      token: await createSession(transaction, memberId, now),
      member: await getMember(transaction, memberId),
    };
  });
}
