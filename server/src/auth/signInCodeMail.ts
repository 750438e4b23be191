import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@punnet/domain/auth';

import type { ServerContext } from '../platform/context';
import type { Job } from '../platform/feature';
import { renderMail } from '../platform/mail/renderMail';
import { deriveSignInCode, issueSignInCode } from './signInCodes';

/** A job that mails a sign-in code under `heading`, which says what the code was requested for. */
export function createCodeMailJob(name: string, heading: string): Job {
  return {
    name,
    async run({ db, clock, mailer, settings }, codeId) {
      const stored = await db
        .selectFrom('signInCode')
        .select(['email', 'nonce'])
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
          heading,
          highlight: code,
          paragraphs: [
            `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
            'If you didn’t ask for it, you can ignore this e-mail. We will never ask you to share it.',
          ],
        }),
      );
    },
  };
}

export const sendSignInCodeJob = createCodeMailJob('send-sign-in-code', 'Your sign-in code');

/** Issues a new code for `email`, and queues `mailJob` to deliver it. */
export async function queueCodeMail(
  { db, clock, jobs }: ServerContext,
  email: string,
  mailJob: Job,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    const codeId = await issueSignInCode(transaction, email, clock.now());
    await jobs.enqueue(transaction, mailJob, [codeId]);
  });
}
