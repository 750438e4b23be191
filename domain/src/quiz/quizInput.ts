import { z } from 'zod';

import { createTextSchema, idSchema } from '../api';
import { rewardValueInputSchema, validityDaysInputSchema } from '../rewards/inputSchemas';
import { CHOICE_COUNT, choiceIndexSchema, QUESTION_COUNT } from './schemas';

export const DEFAULT_PASS_SCORE = 7;

/** Ignores empty choices, which have an error of their own. */
function areChoicesDistinct(choices: string[]): boolean {
  const nonEmptyChoices = choices.filter(choice => choice !== '');
  return new Set(nonEmptyChoices).size === nonEmptyChoices.length;
}

const questionInputSchema = z.object({
  text: createTextSchema(120).min(1, 'Write the question.'),
  choices: z
    .array(createTextSchema(60).min(1, 'Write this choice.'))
    .length(CHOICE_COUNT, `Give ${CHOICE_COUNT} choices.`)
    .refine(areChoicesDistinct, 'Make each choice different.'),
  correctIndex: choiceIndexSchema,
  explanation: createTextSchema(200).min(1, 'Explain the answer.'),
  productId: z.uuid('Choose a product.').toLowerCase(),
});
export type QuestionInput = z.infer<typeof questionInputSchema>;

/** What an editor sets. */
export const quizInputSchema = z.object({
  /** A weekly draw. The quiz runs while it is open. */
  drawId: idSchema,
  title: createTextSchema(60).min(1, 'Name the quiz.'),
  passScore: z.int().min(1).max(QUESTION_COUNT).default(DEFAULT_PASS_SCORE),
  /** The voucher that every pass earns. */
  reward: z
    .object({
      valueCents: rewardValueInputSchema,
      validityDays: validityDaysInputSchema,
    })
    .nullable(),
  questions: z
    .array(questionInputSchema)
    .length(QUESTION_COUNT, `Write ${QUESTION_COUNT} questions.`),
});
export type QuizInput = z.infer<typeof quizInputSchema>;
