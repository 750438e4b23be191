import { sendErrorResponse } from '@punnet/server/platform/http/errorHandler';
import { createRouter } from '@punnet/server/platform/http/router';
import { createAuthenticators } from '@punnet/server/server';
import { createTillKey } from '@punnet/server/till/tillKeys';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import memoize from 'lodash/memoize.js';

import { controlRoutes } from '../controlRoutes';
import type { DevServer } from './devServer';

const MAX_LISTED_MESSAGE_COUNT = 50;

export async function createControlServer({
  context,
  clock,
  inbox,
  advanceClock,
}: DevServer): Promise<FastifyInstance> {
  const http = fastify();
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendErrorResponse);
  const router = createRouter(http, createAuthenticators(context));
  const getTillKey = memoize((storeId: string) => createTillKey(context.db, storeId, clock.now()));

  router.handle(controlRoutes.getClock, () => ({ offsetMs: clock.getOffsetMs() }));

  router.handle(controlRoutes.advanceClock, async ({ body }) => {
    await advanceClock(body.milliseconds);
    return { offsetMs: clock.getOffsetMs() };
  });

  router.handle(controlRoutes.listMessages, () => {
    const messages = inbox.listMessages().map((message, index) => ({ ...message, index }));
    return { items: messages.reverse().slice(0, MAX_LISTED_MESSAGE_COUNT) };
  });

  router.handle(controlRoutes.getTillKey, async ({ body }) => ({
    key: await getTillKey(body.storeId),
  }));

  await http.ready();
  return http;
}
