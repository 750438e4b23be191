import { z } from 'zod';

import { dateSchema, defineRoute } from '../api';

const weekFiguresSchema = z.object({
  newMemberCount: z.int(),
  receiptCount: z.int(),
  salesCents: z.int(),
  /** The value of the vouchers and discounts spent at tills. */
  voucherCostCents: z.int(),
});
export type WeekFigures = z.infer<typeof weekFiguresSchema>;

const warningSchema = z.object({
  code: z.enum([
    'noStores',
    'noProducts',
    'noOffersToday',
    'noOffersNextMonday',
    'noContestNextWeek',
    'noDrawNextWeek',
    'noQuizNextWeek',
    'noTillKey',
    'noPostcodes',
  ]),
  /** The stores concerned, where that is not all of them. */
  storeNames: z.array(z.string()).optional(),
});
export type Warning = z.infer<typeof warningSchema>;

export const officeOverviewRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/office/api/overview',
    access: 'editor',
    summary: "Get this week's figures, and what is still to publish",
    response: z.object({
      weekStart: dateSchema,
      thisWeek: weekFiguresSchema,
      lastWeek: weekFiguresSchema,
      warnings: z.array(warningSchema),
    }),
  }),
};
