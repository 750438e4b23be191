import {
  CHOICE_COUNT,
  QUESTION_COUNT,
  type QuestionInput,
  type QuizAttempt,
  type QuizInput,
  quizInputSchema,
  quizRoutes,
} from '@punnet/domain/quiz';
import times from 'lodash/times.js';

import { createQuiz } from '../src/quiz/quizWrites';
import type { Server } from '../src/server';
import { createTestDraw } from './drawFactories';
import { createTestMember, createTestProduct, type TestMember } from './factories';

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

type AttemptResponse = Promise<{ status: number; body: QuizAttempt }>;

/** A member, with one call for each route of their attempt. */
export interface TestPlayer extends TestMember {
  startAttempt: () => AttemptResponse;
  getAttempt: () => Promise<QuizAttempt | null>;
  openQuestion: (questionIndex: number) => AttemptResponse;
  /** Sends the correct choice unless `choiceIndex` is given. */
  answerQuestion: (questionIndex: number, choiceIndex?: number | null) => AttemptResponse;
  finishAttempt: () => AttemptResponse;
}

export async function createTestPlayer(
  server: Server,
  { id, questions }: QuizInput & { id: string },
  email?: string,
): Promise<TestPlayer> {
  const member = await createTestMember(server, { email });
  const params = { id };
  return {
    ...member,
    startAttempt: () => member.call(quizRoutes.startQuizAttempt, { params }),
    getAttempt: async () => (await member.call(quizRoutes.getQuizAttempt, { params })).body.attempt,
    openQuestion: questionIndex =>
      member.call(quizRoutes.openQuizQuestion, { params, body: { questionIndex } }),
    answerQuestion: (questionIndex, choiceIndex = questions[questionIndex]?.correctIndex) =>
      member.call(quizRoutes.answerQuizQuestion, { params, body: { questionIndex, choiceIndex } }),
    finishAttempt: () => member.call(quizRoutes.finishQuizAttempt, { params }),
  };
}
