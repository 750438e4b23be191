import { z } from 'zod';

import { dateSchema, defineRoute, idParamsSchema, idSchema, timestampSchema } from '../../api';
import {
  drawEntrySchema,
  drawInputSchema,
  drawKindSchema,
  drawRoutes,
  drawSchema,
} from '../../draws';
import { defineListRoute, defineResourceRoutes } from '../resource';

const officeDrawSchema = drawSchema.omit({ image: true }).extend({
  contest: drawSchema.shape.contest
    .unwrap()
    .extend({ houseProductIds: z.array(idSchema) })
    .nullable(),
});
export type OfficeDraw = z.infer<typeof officeDrawSchema>;

export const officeDrawRoutes = defineResourceRoutes({
  name: 'draws',
  access: 'editor',
  record: officeDrawSchema,
  input: drawInputSchema,
  sortFields: ['closesAt', 'opensAt', 'prize', 'entryCount'],
  filter: z.object({ kind: drawKindSchema.optional() }),
});

/** Null for a deleted account, and always for a caller who is not an admin. */
const entrantSchema = z.object({ id: idSchema, email: z.string() }).nullable();
export type Entrant = z.infer<typeof entrantSchema>;

const officeEntrySchema = drawEntrySchema
  .pick({ ticketCode: true, source: true, createdAt: true })
  .extend({ id: idSchema, member: entrantSchema });
export type OfficeDrawEntry = z.infer<typeof officeEntrySchema>;

const winnerSchema = z.object({
  id: idSchema,
  rank: z.int(),
  ticketCode: z.string(),
  status: z.enum(['reserve', 'skipped', 'offered', 'claimed', 'lapsed', 'forfeited']),
  claimBy: timestampSchema.nullable(),
  storeName: z.string().nullable(),
  collectBy: dateSchema.nullable(),
  collectedAt: timestampSchema.nullable(),
  member: entrantSchema,
});
export type DrawWinner = z.infer<typeof winnerSchema>;

const pendingPrizeSchema = drawEntrySchema.pick({ ticketCode: true, basket: true }).extend({
  id: idSchema,
  prize: z.string(),
  storeId: idSchema,
  storeName: z.string(),
  /** The last four digits of the winner's card. */
  cardSuffix: z.string(),
  collectBy: dateSchema,
});
export type PendingPrize = z.infer<typeof pendingPrizeSchema>;

export const officeDrawResultRoutes = {
  listEntries: defineListRoute({
    name: 'draw-entries',
    access: 'editor',
    record: officeEntrySchema,
    sortFields: ['ticketCode'],
    filter: z.object({ drawId: idSchema }),
  }),
  listWinners: defineRoute({
    method: 'GET',
    path: '/office/api/draws/:id/winners',
    access: 'editor',
    summary: "List a draw's winners and reserves in rank order, with their claims",
    params: idParamsSchema,
    response: z.object({ items: z.array(winnerSchema) }),
  }),
  getRecord: defineRoute({
    ...drawRoutes.getDrawRecord,
    path: '/office/api/draws/:id/record',
    access: 'editor',
  }),
  listPendingPrizes: defineRoute({
    method: 'GET',
    path: '/office/api/pending-prizes',
    access: 'editor',
    summary: 'List the claimed prizes that are still to be collected, by store',
    response: z.object({ items: z.array(pendingPrizeSchema) }),
  }),
};
