import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@punnet/domain/auth';

import type { Job } from '../platform/feature';
import { renderMail } from '../platform/mail/renderMail';
import { deriveSignInCode } from './signInCodes';

export const sendSignInCodeJob: Job = {
  name: 'send-sign-in-code',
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
        heading: 'Your sign-in code',
        highlight: code,
        paragraphs: [
          `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'If you didn’t ask for it, you can ignore this e-mail. We will never ask you to share it.',
        ],
      }),
    );
  },
};
