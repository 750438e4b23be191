import { z } from 'zod';

import { defineRoute, idParamsSchema } from '../api';
import { choiceIndexSchema, QUESTION_COUNT, quizAttemptSchema, quizSchema } from './schemas';

// Requests name their question, so that a repeated or delayed one cannot affect a later question.
const questionIndexSchema = z
  .int()
  .min(0)
  .max(QUESTION_COUNT - 1);

export const quizRoutes = {
  getCurrentQuiz: defineRoute({
    method: 'GET',
    path: '/quizzes/current',
    access: 'guest',
    summary: 'Get the quiz of the open weekly draw, without its questions',
    response: z.object({ quiz: quizSchema.nullable() }),
  }),
  startQuizAttempt: defineRoute({
    method: 'POST',
    path: '/quizzes/:id/attempts',
    access: 'member',
    summary: "Start the member's only attempt and open its first question. A repeat gets 200",
    params: idParamsSchema,
    response: quizAttemptSchema,
    status: 201,
  }),
  getQuizAttempt: defineRoute({
    method: 'GET',
    path: '/quizzes/:id/attempt',
    access: 'member',
    summary: "Get the member's attempt",
    params: idParamsSchema,
    response: z.object({ attempt: quizAttemptSchema.nullable() }),
  }),
  openQuizQuestion: defineRoute({
    method: 'POST',
    path: '/quizzes/:id/attempt/questions',
    access: 'member',
    summary: 'Open the next question and start its timer. Any other questionIndex changes nothing',
    params: idParamsSchema,
    body: z.object({ questionIndex: questionIndexSchema }),
    response: quizAttemptSchema,
  }),
  answerQuizQuestion: defineRoute({
    method: 'POST',
    path: '/quizzes/:id/attempt/answers',
    access: 'member',
    summary: 'Close the open question with a choice, or with null. Only the first answer counts',
    params: idParamsSchema,
    body: z.object({
      questionIndex: questionIndexSchema,
      choiceIndex: choiceIndexSchema.nullable(),
    }),
    response: quizAttemptSchema,
  }),
  finishQuizAttempt: defineRoute({
    method: 'POST',
    path: '/quizzes/:id/attempt/finish',
    access: 'member',
    summary: 'Finish the attempt early. The remaining questions count as wrong',
    params: idParamsSchema,
    response: quizAttemptSchema,
  }),
};
