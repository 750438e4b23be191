import { z } from 'zod';

import { centsInputSchema } from '../forms';

const VALIDITY_MESSAGE = 'Enter a number of days from 1 to 365.';

export const rewardValueInputSchema = centsInputSchema.positive('Enter an amount above zero.');

export const validityDaysInputSchema = z
  .int(VALIDITY_MESSAGE)
  .min(1, VALIDITY_MESSAGE)
  .max(365, VALIDITY_MESSAGE);
