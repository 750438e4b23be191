import { z } from 'zod';

import { timestampSchema } from '../api';
import { DAY_MS, MINUTE_MS } from '../calendar';

export const CARD_TOKEN_LIFETIME_MS = DAY_MS;
export const CARD_TOKEN_REFRESH_INTERVAL_MS = MINUTE_MS;

export const CARD_BLOCKED = 'card_blocked';
export const STALE_TOKEN = 'stale_token';

export const cardNumberSchema = z.string().regex(/^\d{13}$/, 'A card number has 13 digits.');

export const cardSchema = z.object({
  number: cardNumberSchema,
  points: z.int(),
  status: z.enum(['active', 'blocked']),
});
export type Card = z.infer<typeof cardSchema>;

const cardTokenSchema = z.string().trim().max(200);

export const tokenRequestSchema = z
  .object({ activate: cardTokenSchema.optional(), keep: z.boolean().optional() })
  .refine(body => body.activate === undefined || !body.keep, 'Send activate or keep, not both.');
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const tokenPairSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
  /** The successor, which comes into force when the server first receives it. */
  next: z.string(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

/** What a phone stores. `next` is null from showing a successor until the server confirms it. */
export const storedTokenSchema = tokenPairSchema.extend({ next: z.string().nullable() });
export type StoredToken = z.infer<typeof storedTokenSchema>;
