import { z } from 'zod';

import { createTextSchema, dateSchema, MAX_CENTS } from '../api';

/** `missingMessage` is shown for an empty string. */
export function createRequiredTextSchema(maxLength: number, missingMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, missingMessage);
}

export const centsInputSchema = z
  .int('Enter an amount such as 4.20.')
  .min(0, 'Enter an amount of zero or more.')
  .max(MAX_CENTS, 'This amount is too large.');

export const dateInputSchema = z.iso.date('Enter a date.').pipe(dateSchema);
