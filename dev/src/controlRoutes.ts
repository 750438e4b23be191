import { createCollectionSchema, defineRoute, idSchema } from '@punnet/domain/api';
import { z } from 'zod';

const clockSchema = z.object({ offsetMs: z.number() });

/** The routes that the workbench's own port serves. The product's server has none of them. */
export const controlRoutes = {
  getClock: defineRoute({
    method: 'GET',
    path: '/control/clock',
    access: 'guest',
    summary: "Get the clock's lead over real time",
    response: clockSchema,
  }),
  advanceClock: defineRoute({
    method: 'POST',
    path: '/control/clock',
    access: 'guest',
    summary: 'Move the clock forward',
    body: z.object({ milliseconds: z.int().positive() }),
    response: clockSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/control/inbox',
    access: 'guest',
    summary: 'List the mail sent so far, newest first',
    response: createCollectionSchema(
      z.object({ index: z.int(), to: z.string(), subject: z.string(), html: z.string() }),
    ),
  }),
  getTillKey: defineRoute({
    method: 'POST',
    path: '/control/till-key',
    access: 'guest',
    summary: "Get a key for a store's till",
    body: z.object({ storeId: idSchema }),
    response: z.object({ key: z.string() }),
  }),
};
