import { getWeekStart } from '@punnet/domain/calendar';
import { getLastOpenDate } from '@punnet/domain/draws';
import { getImageSet } from '@punnet/domain/media';
import type { ProductSummary } from '@punnet/domain/products';
import {
  type QuestionInput,
  type Quiz,
  type QuizInput,
  quizInputSchema,
} from '@punnet/domain/quiz';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';
import { mapProductSummary, PRODUCT_SUMMARY_COLUMNS } from '../products/productSummary';

/** Includes the correct answers, so it must never be sent to a member. */
export interface QuizRecord extends QuizInput {
  id: string;
  drawOpensAt: Date;
  drawClosesAt: Date;
}

export async function getQuizRecord(db: Database, quizId: string): Promise<QuizRecord> {
  const {
    rewardValueCents: valueCents,
    rewardValidityDays: validityDays,
    ...row
  } = await db
    .selectFrom('quiz')
    .innerJoin('draw', 'draw.id', 'quiz.drawId')
    .selectAll('quiz')
    .select(['draw.opensAt as drawOpensAt', 'draw.closesAt as drawClosesAt'])
    .where('quiz.id', '=', quizId)
    .executeTakeFirstOrThrow(() => createNotFoundError('quiz'));
  return {
    ...row,
    reward: valueCents !== null && validityDays !== null ? { valueCents, validityDays } : null,
    questions: quizInputSchema.shape.questions.parse(row.questions),
  };
}

/** Of the open draws that have a quiz, the quiz of the one that closes first. */
export async function findCurrentQuiz({
  db,
  clock,
  settings,
}: ServerContext): Promise<Quiz | null> {
  const now = clock.now();
  const row = await db
    .selectFrom('quiz')
    .innerJoin('draw', 'draw.id', 'quiz.drawId')
    .select(['quiz.id', 'title', 'passScore', 'rewardValueCents'])
    .select(['drawId', 'prize', 'imageKey', 'closesAt', 'minimumAge'])
    .where('opensAt', '<=', now)
    .where('closesAt', '>', now)
    .orderBy('closesAt')
    .orderBy('draw.id')
    .limit(1)
    .executeTakeFirst();
  if (!row) {
    return null;
  }

  const { drawId, prize, imageKey, closesAt, minimumAge, ...quiz } = row;
  const lastOpenDate = getLastOpenDate(closesAt, settings.chain.timeZone);
  return {
    ...quiz,
    weekOf: getWeekStart(lastOpenDate),
    draw: {
      id: drawId,
      prize,
      image: getImageSet(imageKey),
      closesAt: closesAt.toISOString(),
      minimumAge,
    },
  };
}

/** The unarchived products of `questions`, by id. */
export async function getQuestionProducts(
  db: Database,
  questions: QuestionInput[],
): Promise<Map<string, ProductSummary>> {
  const productIds = questions.map(question => question.productId);
  const rows = await db
    .selectFrom('product')
    .select(PRODUCT_SUMMARY_COLUMNS)
    .where('id', '=', sql<string>`any(${productIds})`)
    .where('isArchived', '=', false)
    .execute();
  return new Map(rows.map(row => [row.productId, mapProductSummary(row)]));
}
