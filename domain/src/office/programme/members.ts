import { z } from 'zod';

import {
  createCollectionSchema,
  defineRoute,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../api';
import { cardSchema } from '../../card';
import { pointsRoutes } from '../../points';
import { receiptRoutes } from '../../receipts';
import { rewardRoutes } from '../../rewards';
import { defineListRoute } from '../resource';

const officeMemberSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  email: z.string(),
  joinedAt: timestampSchema,
  storeName: z.string().nullable(),
  card: cardSchema,
});
export type OfficeMember = z.infer<typeof officeMemberSchema>;

const memberDetailSchema = officeMemberSchema.extend({ replacedCardNumbers: z.array(z.string()) });
export type OfficeMemberDetail = z.infer<typeof memberDetailSchema>;

const memberChangeSchema = z.object({
  id: z.string(),
  summary: z.string(),
  reason: z.string().nullable(),
  staffEmail: z.string(),
  createdAt: timestampSchema,
});
export type MemberChange = z.infer<typeof memberChangeSchema>;

const memberRead = { method: 'GET', access: 'admin', params: idParamsSchema } as const;

/** Receipts, points and rewards have the query and response of the member's own routes. */
export const officeMemberRoutes = {
  list: defineListRoute({
    name: 'members',
    access: 'admin',
    record: officeMemberSchema,
    sortFields: ['email'],
  }),
  get: defineRoute({
    ...memberRead,
    path: '/office/api/members/:id',
    summary: 'Get a member and their card',
    response: memberDetailSchema,
  }),
  listReceipts: defineRoute({
    ...receiptRoutes.listReceipts,
    ...memberRead,
    path: '/office/api/members/:id/receipts',
  }),
  getReceipt: defineRoute({
    ...receiptRoutes.getReceipt,
    ...memberRead,
    path: '/office/api/members/:id/receipts/:receiptId',
    params: idParamsSchema.extend({ receiptId: idSchema }),
  }),
  listPointsEntries: defineRoute({
    ...pointsRoutes.listPointsEntries,
    ...memberRead,
    path: '/office/api/members/:id/points',
    response: pointsRoutes.listPointsEntries.response.pick({ items: true, nextCursor: true }),
  }),
  listRewards: defineRoute({
    ...rewardRoutes.listRewards,
    ...memberRead,
    path: '/office/api/members/:id/rewards',
  }),
  listChanges: defineRoute({
    ...memberRead,
    path: '/office/api/members/:id/changes',
    summary: "List the staff's changes to a member's account with their reasons, newest first",
    query: pointsRoutes.listPointsEntries.query,
    response: createCollectionSchema(memberChangeSchema),
  }),
};
