import { z } from 'zod';

import { centsSchema, dateSchema, idSchema, timestampSchema } from '../api';
import { drawEntrySchema, drawSchema } from '../draws';
import { productSummarySchema } from '../products';

export const QUESTION_COUNT = 10;
export const CHOICE_COUNT = 4;

export const choiceIndexSchema = z
  .int('Mark the right answer.')
  .min(0)
  .max(CHOICE_COUNT - 1);

/** What anyone may see of a quiz. Questions are sent only within an attempt. */
export const quizSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The Monday of the week in which the draw closes. */
  weekOf: dateSchema,
  passScore: z.int(),
  /** The value of the voucher that every pass earns. */
  rewardValueCents: centsSchema.nullable(),
  draw: drawSchema.pick({ id: true, prize: true, image: true, closesAt: true, minimumAge: true }),
});
export type Quiz = z.infer<typeof quizSchema>;

const questionSchema = z.object({
  index: z.int(),
  text: z.string(),
  choices: z.array(z.string()),
});

const openQuestionSchema = questionSchema.extend({ deadline: timestampSchema });
export type OpenQuestion = z.infer<typeof openQuestionSchema>;

const closedQuestionSchema = questionSchema.extend({
  /** Null when the member gave no answer in time. */
  choiceIndex: z.int().nullable(),
  correctIndex: z.int(),
  explanation: z.string(),
  /** Null when the product is no longer sold. */
  product: productSummarySchema.nullable(),
});
export type ClosedQuestion = z.infer<typeof closedQuestionSchema>;

export const quizAttemptSchema = z.object({
  quizId: idSchema,
  score: z.int(),
  finishedAt: timestampSchema.nullable(),
  /** Null between questions, and once the attempt is finished. */
  openQuestion: openQuestionSchema.nullable(),
  closedQuestions: z.array(closedQuestionSchema),
  /** Set by a pass. Its `source` is `manual` when the member had already entered. */
  entry: drawEntrySchema.pick({ ticketCode: true, source: true }).nullable(),
  rewardId: idSchema.nullable(),
});
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
