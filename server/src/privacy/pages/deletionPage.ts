import { codeRequestSchema, credentialsSchema } from '@punnet/domain/auth';
import { privacyRoutes } from '@punnet/domain/privacy';
import type { z } from 'zod';

import { createIpLimit } from '../../auth/ipLimit';
import { queueCodeMail } from '../../auth/signInCodeMail';
import { consumeSignInCode } from '../../auth/signInCodes';
import { findMemberIdByEmail } from '../../members/members';
import type { ServerContext } from '../../platform/context';
import { HttpError } from '../../platform/http/httpError';
import type { Router } from '../../platform/http/router';
import { closeAccount } from '../deletion';
import {
  renderAccountDeleted,
  renderCodeForm,
  renderEmailForm,
  renderNoAccount,
} from './deletionViews';

function parseForm<Fields>(schema: z.ZodType<Fields>, form: unknown): Fields {
  const result = schema.safeParse(form);
  if (!result.success) {
    const message = result.error.issues.map(issue => issue.message).join(' ');
    throw new HttpError(400, 'invalid_request', message);
  }
  return result.data;
}

async function submitEmailForm(context: ServerContext, form: unknown): Promise<string> {
  const { email } = parseForm(codeRequestSchema, form);
  await queueCodeMail(context, email, 'deletion');
  return renderCodeForm(email);
}

function submitCodeForm(context: ServerContext, form: unknown): Promise<string> {
  const credentials = parseForm(credentialsSchema, form);
  return consumeSignInCode(context, credentials, 'deletion', async transaction => {
    const memberId = await findMemberIdByEmail(transaction, credentials.email);
    if (!memberId) {
      return renderNoAccount(credentials.email);
    }
    await closeAccount(transaction, memberId, context.clock.now());
    return renderAccountDeleted();
  });
}

const emailStep = { submit: submitEmailForm, render: renderEmailForm };
const codeStep = { submit: submitCodeForm, render: renderCodeForm };

export function registerDeletionPage(router: Router, context: ServerContext): void {
  router.handle(privacyRoutes.getDeletionPage, () => renderEmailForm());

  router.handle(
    privacyRoutes.submitDeletionPage,
    async ({ body, reply }) => {
      const step = body.code === undefined ? emailStep : codeStep;
      try {
        return await step.submit(context, body);
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        void reply.code(error.statusCode);
        return step.render(body.email, error.message);
      }
    },
    createIpLimit(context.settings),
  );
}
