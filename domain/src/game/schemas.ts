import { z } from 'zod';

import { centsSchema, dateSchema, idSchema, timestampSchema } from '../api';
import { rewardSchema } from '../rewards';

export const fruitSchema = z.enum(['cherry', 'grape', 'lemon', 'orange', 'pear', 'strawberry']);
export type Fruit = z.infer<typeof fruitSchema>;

const gameTermsSchema = z.object({
  winOneIn: z.int(),
  voucherValueCents: centsSchema,
  voucherValidityDays: z.int(),
});
export type GameTerms = z.infer<typeof gameTermsSchema>;

export const gameStatusSchema = z.object({
  /** Null while the game is closed. */
  terms: gameTermsSchema.nullable(),
  /** The day that `playsLeft` and `hasVouchersLeft` describe, in the chain's time zone. */
  date: dateSchema,
  playsLeft: z.int(),
  hasVouchersLeft: z.boolean(),
});
export type GameStatus = z.infer<typeof gameStatusSchema>;

export const gameSessionSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  startedAt: timestampSchema,
  result: z.enum(['lose', 'win']),
  rewardId: idSchema.nullable(),
  reward: rewardSchema.nullable(),
  /** Lets the game's page read this play's crates, and nothing else. */
  ticket: z.string(),
  /** The game's status after this play. */
  game: gameStatusSchema,
});
export type GameSession = z.infer<typeof gameSessionSchema>;

export const gameBoardSchema = z.object({
  crates: z.array(fruitSchema),
  /** The fruit that three crates hold. Null for a losing play. */
  matchingFruit: fruitSchema.nullable(),
});
export type GameBoard = z.infer<typeof gameBoardSchema>;
