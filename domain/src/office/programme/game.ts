import { z } from 'zod';

import { dateSchema, defineRoute, emptySchema } from '../../api';
import { gameSettingsInputSchema } from '../../game';
import { updateQuerySchema, versionSchema } from '../resource';

const officeGameSchema = versionSchema.extend({
  /** Null until the game is set up. */
  settings: gameSettingsInputSchema.nullable(),
  /** The latest days on which a voucher was won, newest first. */
  days: z.array(z.object({ playedOn: dateSchema, spentCents: z.int() })),
});
export type OfficeGame = z.infer<typeof officeGameSchema>;

export const officeGameRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/office/api/game',
    access: 'editor',
    summary: "Get the game's settings and its recent cost",
    response: officeGameSchema,
  }),
  update: defineRoute({
    method: 'PUT',
    path: '/office/api/game',
    access: 'editor',
    summary: "Replace the game's settings",
    query: updateQuerySchema,
    body: gameSettingsInputSchema,
    response: emptySchema,
  }),
};
