import { z } from 'zod';

import { centsInputSchema } from '../forms';
import { rewardValueInputSchema, validityDaysInputSchema } from '../rewards/inputSchemas';

const ODDS_MESSAGE = 'Enter a whole number from 1 to 100,000.';

/** The game's settings as an editor enters them. */
export const gameSettingsInputSchema = z
  .object({
    isEnabled: z.boolean(),
    /** Each play wins with a probability of 1 in this number. */
    winOneIn: z.int(ODDS_MESSAGE).min(1, ODDS_MESSAGE).max(100_000, ODDS_MESSAGE),
    voucherValueCents: rewardValueInputSchema,
    voucherValidityDays: validityDaysInputSchema,
    dailyBudgetCents: centsInputSchema,
  })
  .refine(settings => settings.dailyBudgetCents >= settings.voucherValueCents, {
    path: ['dailyBudgetCents'],
    message: 'The daily budget must cover at least one voucher.',
  });
export type GameSettingsInput = z.infer<typeof gameSettingsInputSchema>;
