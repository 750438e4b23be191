import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

/** `YYYY-MM-DD`. Such strings sort and compare in calendar order. */
export const dateSchema = z.iso.date().regex(/^2/, 'Use a year from 2000 to 2999.');
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .regex(/^2/, 'Use a year from 2000 to 2999.');

/** A timestamp that a client sends. It is stored and returned in UTC, where its year may differ. */
export const timestampInputSchema = timestampSchema
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Use a UTC offset of at most 14 hours.')
  .refine(
    timestamp =>
      Date.parse(timestamp) >= Date.parse('2000-01-01') &&
      Date.parse(timestamp) < Date.parse('2999-12-31'),
    'Use a year from 2000 to 2999, in UTC.',
  );

export const MAX_CENTS = 100_000_000;
export const centsSchema = z.int().min(0).max(MAX_CENTS);

// PostgreSQL stores neither NUL nor an unpaired surrogate.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000\uD800-\uDFFF]/u;

/** Trimmed text typed by a person. Use it for every string that reaches the database. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'Remove the invalid characters.');
}

export const searchTextSchema = createTextSchema(100);

export function createCollectionSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

export const errorResponseSchema = z.object({
  code: z.string(),
  /** Fit to show a shopper. */
  message: z.string(),
  /** The dotted path of the input at fault, where there is one. */
  field: z.string().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
