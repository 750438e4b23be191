import {
  CHOICE_COUNT,
  QUESTION_COUNT,
  type QuestionInput,
  type QuizInput,
  quizInputSchema,
} from '@punnet/domain/quiz';
import times from 'lodash/times.js';

import { createQuiz } from '../src/quiz/quizWrites';
import type { Server } from '../src/server';
import { createTestDraw } from './drawFactories';
import { createTestProduct } from './factories';

async function createTestQuestion(server: Server, index: number): Promise<QuestionInput> {
  const product = await createTestProduct(server, { name: `Product ${index}` });
  return {
    text: `Question ${index}?`,
    choices: ['Cow', 'Ewe', 'Goat', 'Buffalo'],
    correctIndex: index % CHOICE_COUNT,
    explanation: `Explanation ${index}.`,
    productId: product.id,
  };
}

/** A quiz of the given draw, or of a new one that is open at TEST_START_TIME. */
export async function createTestQuiz(
  server: Server,
  overrides: Partial<QuizInput> = {},
): Promise<QuizInput & { id: string }> {
  const input = quizInputSchema.parse({
    drawId: overrides.drawId ?? (await createTestDraw(server)),
    title: 'Cheese quiz',
    reward: { valueCents: 100, validityDays: 14 },
    questions: await Promise.all(times(QUESTION_COUNT, index => createTestQuestion(server, index))),
    ...overrides,
  });
  return { ...input, id: await createQuiz(server.context.db, input) };
}
