import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .regex(z.regexes.email, 'Enter an e-mail address such as name@example.com.');

export const firstNameSchema = createTextSchema(60).min(1, 'Enter your first name.');

/** An empty string stands for no postcode. */
export const optionalPostcodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-Z0-9][A-Z0-9 -]{1,9})?$/, 'Enter a postcode such as 69004, or leave it empty.');

export const memberSchema = z.object({
  id: idSchema,
  email: z.string(),
  firstName: z.string(),
  postcode: z.string().nullable(),
  favouriteStoreId: idSchema.nullable(),
  marketingConsent: z.boolean(),
  notifyOffers: z.boolean(),
  notifyDraws: z.boolean(),
  notifyRewards: z.boolean(),
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberUpdateSchema = z
  .object({
    firstName: firstNameSchema,
    postcode: optionalPostcodeSchema.nullable(),
    favouriteStoreId: idSchema.nullable(),
    marketingConsent: z.boolean(),
    notifyOffers: z.boolean(),
    notifyDraws: z.boolean(),
    notifyRewards: z.boolean(),
  })
  .partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;
