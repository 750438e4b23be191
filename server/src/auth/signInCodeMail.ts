import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@punnet/domain/auth';

import type { ServerContext } from '../platform/context';
import type { SignInPurpose } from '../platform/database/schema.generated';
import type { Job } from '../platform/feature';
import { renderMail } from '../platform/mail/renderMail';
import { deriveSignInCode, issueSignInCode } from './signInCodes';

const HEADINGS_BY_PURPOSE: Record<SignInPurpose, string> = {
  member: 'Your sign-in code',
  staff: 'Your back-office code',
  deletion: 'Your code to delete your account',
};

export const sendSignInCodeJob: Job = {
  name: 'send-sign-in-code',
  async run({ db, clock, mailer, settings }, codeId) {
    const stored = await db
      .selectFrom('signInCode')
      .select(['email', 'nonce', 'purpose'])
      .where('id', '=', codeId)
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    if (!stored) {
      return;
    }

    const code = deriveSignInCode(settings.appSecret, stored.nonce);
    await mailer.send(
      renderMail({
        to: stored.email,
        subject: `${code} is your Punnet code`,
        heading: HEADINGS_BY_PURPOSE[stored.purpose],
        highlight: code,
        paragraphs: [
          `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'If you didn’t ask for it, you can ignore this e-mail. We will never ask you to share it.',
        ],
      }),
    );
  },
};

/** Issues a new code for `email`, and queues its e-mail. */
export async function queueCodeMail(
  { db, clock, jobs }: ServerContext,
  email: string,
  purpose: SignInPurpose,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    const codeId = await issueSignInCode(transaction, email, purpose, clock.now());
    await jobs.enqueue(transaction, sendSignInCodeJob, [codeId]);
  });
}
