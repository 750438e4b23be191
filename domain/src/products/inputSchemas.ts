import { z } from 'zod';

import { createTextSchema } from '../api';
import { centsInputSchema, createRequiredTextSchema } from '../forms';
import { imageKeySchema } from '../media';
import { normalizeSearchText } from '../search';
import { DEPARTMENTS, productAdviceSchema, storagePlaceSchema } from './schemas';

const productCodeSchema = createRequiredTextSchema(40, 'Enter the product’s code.');

// A label of only punctuation normalizes to '', which is the label of every unlabelled line.
const tillLabelSchema = createTextSchema(200).refine(
  label => normalizeSearchText(label) !== '',
  'Give this label a letter or a digit, or remove it.',
);

function createCountSchema(min: number, max: number): z.ZodInt {
  return z.int(`Enter a whole number from ${min} to ${max}.`).min(min).max(max);
}

/** A product as an editor enters it, in a form or a spreadsheet. */
export const productInputSchema = z.object({
  code: productCodeSchema,
  name: createRequiredTextSchema(120, 'Enter the product’s name.'),
  department: z.enum(DEPARTMENTS, `Choose one of: ${DEPARTMENTS.join(', ')}.`),
  origin: createTextSchema(100),
  unit: createRequiredTextSchema(40, 'Enter what the price buys, such as kg or each.'),
  priceCents: centsInputSchema,
  portionLabel: createRequiredTextSchema(60, 'Enter a portion, such as 1 kg.'),
  portionValueCents: centsInputSchema,
  description: createTextSchema(2000),
  seasonMonths: z.array(createCountSchema(1, 12)).max(12, 'List each month once.'),
  tips: createTextSchema(200),
  advice: productAdviceSchema,
  storage: z.enum(
    storagePlaceSchema.options,
    `Choose one of: ${storagePlaceSchema.options.join(', ')}.`,
  ),
  shelfLifeDays: createCountSchema(0, 3650).nullable(),
  freezerMonths: createCountSchema(1, 60).nullable(),
  imageKey: imageKeySchema.nullable(),
  isArchived: z.boolean('Choose yes or no.'),
  /** Other codes and labels by which tills name this product. */
  alternateCodes: z.array(productCodeSchema).max(200, 'Use at most 200 codes.'),
  tillLabels: z.array(tillLabelSchema).max(200, 'Use at most 200 labels.'),
});
export type ProductInput = z.infer<typeof productInputSchema>;
