import { z } from 'zod';

import { isTimeZone } from '../calendar';
import { createRequiredTextSchema } from '../forms';
import { hoursExceptionSchema, openingRangeSchema } from './schemas';

function createDegreesSchema(limit: number): z.ZodNumber {
  return z.number(`Enter a number from −${limit} to ${limit}.`).min(-limit).max(limit);
}

function reportDuplicateDates(exceptions: { date: string }[], context: z.RefinementCtx): void {
  const dates = exceptions.map(({ date }) => date);
  dates.forEach((date, index) => {
    if (dates.indexOf(date) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'date'],
        message: 'This date is already listed.',
      });
    }
  });
}

/** A store as an editor enters it, in a form or a spreadsheet. */
export const storeInputSchema = z.object({
  code: createRequiredTextSchema(20, 'Enter the store’s code.')
    .toUpperCase()
    .regex(/^[\w-]*$/, 'Use only letters, digits and hyphens, such as LYO1.'),
  name: createRequiredTextSchema(100, 'Enter the store’s name.'),
  addressLines: z
    .array(createRequiredTextSchema(120, 'Fill in or remove this line.'), 'Enter the address.')
    .min(1, 'Enter the address.')
    .max(4, 'Use at most 4 lines.'),
  postcode: createRequiredTextSchema(12, 'Enter the postcode.'),
  city: createRequiredTextSchema(100, 'Enter the town or city.'),
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  timeZone: z
    .string('Choose a time zone.')
    .refine(isTimeZone, 'Enter a time zone such as Europe/Paris.'),
  hours: z.array(openingRangeSchema).max(28, 'Use at most 28 opening times a week.'),
  exceptions: z
    .array(hoursExceptionSchema)
    .max(100, 'Use at most 100 special days.')
    .superRefine(reportDuplicateDates),
  notices: z
    .array(createRequiredTextSchema(300, 'Fill in or remove this notice.'))
    .max(5, 'Use at most 5 notices.'),
});
export type StoreInput = z.infer<typeof storeInputSchema>;
