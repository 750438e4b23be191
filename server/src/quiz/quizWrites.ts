import type { QuizInput } from '@punnet/domain/quiz';
import type { Insertable } from 'kysely';

import { type Database, isConstraintViolation } from '../platform/database/connection';
import type { Quiz as QuizTable } from '../platform/database/schema.generated';
import { createNotFoundError, HttpError } from '../platform/http/httpError';
import { getQuestionProducts } from './quizzes';

async function assertValidReferences(
  db: Database,
  { drawId, questions }: QuizInput,
): Promise<void> {
  await db
    .selectFrom('draw')
    .select('id')
    .where('id', '=', drawId)
    .where('kind', '=', 'weekly')
    .forShare()
    .executeTakeFirstOrThrow(
      () => new HttpError(422, 'unknown_draw', 'Pick a weekly draw.', 'drawId'),
    );

  const productsById = await getQuestionProducts(db, questions);
  const invalidIndex = questions.findIndex(({ productId }) => !productsById.has(productId));
  if (invalidIndex >= 0) {
    const field = `questions.${invalidIndex}.productId`;
    throw new HttpError(422, 'unknown_product', 'Pick a product that is on sale.', field);
  }
}

function buildQuizRow({ reward, questions, ...quiz }: QuizInput): Insertable<QuizTable> {
  return {
    ...quiz,
    rewardValueCents: reward?.valueCents ?? null,
    rewardValidityDays: reward?.validityDays ?? null,
    questions: JSON.stringify(questions),
  };
}

function rethrowAsHttpError(error: unknown): never {
  if (isConstraintViolation(error, 'quiz_draw_id_key')) {
    throw new HttpError(409, 'draw_has_quiz', 'This draw already has a quiz.', 'drawId');
  }
  if (
    isConstraintViolation(error, 'quiz_frozen') ||
    isConstraintViolation(error, 'quiz_attempt_quiz_id_fkey')
  ) {
    throw new HttpError(409, 'quiz_frozen', 'Members have played this quiz, so it can’t change.');
  }
  throw error;
}

/** Returns the new quiz's id. */
export async function createQuiz(
  db: Database,
  input: QuizInput & { id?: string },
): Promise<string> {
  await assertValidReferences(db, input);
  const { id } = await db
    .insertInto('quiz')
    .values(buildQuizRow(input))
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowAsHttpError);
  return id;
}

/** Refuses with 409 to change a quiz that has attempts. */
export async function updateQuiz(db: Database, quizId: string, input: QuizInput): Promise<void> {
  await assertValidReferences(db, input);
  await db
    .updateTable('quiz')
    .set(buildQuizRow(input))
    .where('id', '=', quizId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('quiz'))
    .catch(rethrowAsHttpError);
}

/** Vouchers that were already given stay valid. */
export function removeQuizReward(db: Database, quizId: string): Promise<{ title: string }> {
  return db
    .updateTable('quiz')
    .set({ rewardValueCents: null, rewardValidityDays: null })
    .where('id', '=', quizId)
    .returning('title')
    .executeTakeFirstOrThrow(() => createNotFoundError('quiz'));
}

/** Refuses with 409 to delete a quiz that has attempts. */
export async function deleteQuiz(db: Database, quizId: string): Promise<void> {
  await db
    .deleteFrom('quiz')
    .where('id', '=', quizId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('quiz'))
    .catch(rethrowAsHttpError);
}
