import { z } from 'zod';

import { defineRoute, idParamsSchema, idSchema } from '../../api';
import { createRequiredTextSchema } from '../../forms';
import { rewardKindSchema } from '../../rewards';
import { rewardValueInputSchema, validityDaysInputSchema } from '../../rewards/inputSchemas';

const MAX_POINTS_ADJUSTMENT = 10_000;
const POINTS_MESSAGE = 'Add or remove from 1 to 10,000 points.';

const memberActionSchema = z.object({
  /** Chosen by the client. A second request with the same key changes nothing. */
  idempotencyKey: idSchema,
  reason: createRequiredTextSchema(200, 'Give a reason.'),
});
export type MemberAction = z.infer<typeof memberActionSchema>;

const pointsAdjustmentSchema = memberActionSchema.extend({
  points: z
    .int(POINTS_MESSAGE)
    .min(-MAX_POINTS_ADJUSTMENT, POINTS_MESSAGE)
    .max(MAX_POINTS_ADJUSTMENT, POINTS_MESSAGE)
    .refine(points => points !== 0, POINTS_MESSAGE),
});

const rewardGrantSchema = memberActionSchema
  .extend({
    title: createRequiredTextSchema(120, 'Enter what the member gets.'),
    kind: rewardKindSchema,
    valueCents: rewardValueInputSchema.nullable(),
    validityDays: validityDaysInputSchema,
  })
  .refine(({ kind, valueCents }) => kind === 'gift' || valueCents !== null, {
    path: ['valueCents'],
    message: 'Enter the amount that the till takes off.',
  });

const memberWrite = {
  method: 'POST',
  access: 'admin',
  params: idParamsSchema,
  body: memberActionSchema,
  response: z.object({ isRepeat: z.boolean() }),
} as const;

export type MemberActionRoute<Body extends MemberAction = MemberAction> = Omit<
  typeof memberWrite,
  'body'
> & { path: string; summary: string; body: z.ZodType<Body> };

export const officeMemberActionRoutes = {
  blockCard: defineRoute({
    ...memberWrite,
    path: '/office/api/members/:id/block-card',
    summary: "Block a member's card",
  }),
  unblockCard: defineRoute({
    ...memberWrite,
    path: '/office/api/members/:id/unblock-card',
    summary: "Unblock a member's card",
  }),
  replaceCard: defineRoute({
    ...memberWrite,
    path: '/office/api/members/:id/replace-card',
    summary: "Give a member's card a new number, keeping its points",
  }),
  adjustPoints: defineRoute({
    ...memberWrite,
    path: '/office/api/members/:id/points',
    summary: "Add to or remove from a member's points",
    body: pointsAdjustmentSchema,
  }),
  giveReward: defineRoute({
    ...memberWrite,
    path: '/office/api/members/:id/rewards',
    summary: 'Give a member a reward',
    body: rewardGrantSchema,
  }),
};
