import {
  applyTimeouts,
  type AttemptProgress,
  calculateScore,
  type ClosedQuestion,
  isAttemptFinished,
  type OpenQuestion,
  type QuizAttempt,
} from '@punnet/domain/quiz';
import type { Selectable } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { QuizAttempt as AttemptTable } from '../platform/database/schema.generated';
import { getQuestionProducts, getQuizRecord, type QuizRecord } from './quizzes';

const choiceIndexesSchema = z.array(z.int().nullable());

export interface AttemptRecord {
  quiz: QuizRecord;
  memberId: string;
  participantId: string;
  rewardId: string | null;
  progress: AttemptProgress;
}

export async function loadAttemptRecord(
  db: Database,
  row: Selectable<AttemptTable>,
): Promise<AttemptRecord> {
  const { memberId, participantId, rewardId, questionDeadline, endsAt } = row;
  const choiceIndexes = choiceIndexesSchema.parse(row.choiceIndexes);
  return {
    quiz: await getQuizRecord(db, row.quizId),
    memberId,
    participantId,
    rewardId,
    progress: { choiceIndexes, questionDeadline, endsAt },
  };
}

/** Omits the product too, since it is often the answer. */
function getOpenQuestion({ quiz, progress }: AttemptRecord): OpenQuestion | null {
  const index = progress.choiceIndexes.length;
  const question = quiz.questions[index];
  if (!question || !progress.questionDeadline) {
    return null;
  }
  const { text, choices } = question;
  return { index, text, choices, deadline: progress.questionDeadline.toISOString() };
}

async function listClosedQuestions(
  db: Database,
  { quiz, progress: { choiceIndexes } }: AttemptRecord,
): Promise<ClosedQuestion[]> {
  const questions = quiz.questions.slice(0, choiceIndexes.length);
  const productsById = await getQuestionProducts(db, questions);
  return questions.map(({ productId, ...question }, index) => ({
    ...question,
    index,
    choiceIndex: choiceIndexes[index] ?? null,
    product: productsById.get(productId) ?? null,
  }));
}

async function findEntry(
  db: Database,
  { quiz, participantId }: AttemptRecord,
): Promise<QuizAttempt['entry']> {
  const entry = await db
    .selectFrom('drawEntry')
    .select(['ticketCode', 'source'])
    .where('drawId', '=', quiz.drawId)
    .where('participantId', '=', participantId)
    .executeTakeFirst();
  return entry ?? null;
}

/** What a member may see of an attempt. Every response and the data download are built here. */
export async function buildAttemptResponse(
  db: Database,
  attempt: AttemptRecord,
): Promise<QuizAttempt> {
  const { quiz, progress, rewardId } = attempt;
  const score = calculateScore(progress, quiz.questions);
  return {
    quizId: quiz.id,
    score,
    finishedAt: isAttemptFinished(progress) ? progress.endsAt.toISOString() : null,
    openQuestion: getOpenQuestion(attempt),
    closedQuestions: await listClosedQuestions(db, attempt),
    entry: score >= quiz.passScore ? await findEntry(db, attempt) : null,
    rewardId,
  };
}

export async function exportAttempts(
  { db, clock }: ServerContext,
  memberId: string,
): Promise<object> {
  const rows = await db
    .selectFrom('quizAttempt')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('startedAt', 'desc')
    .execute();

  const quizAttempts = [];
  for (const row of rows) {
    const attempt = await loadAttemptRecord(db, row);
    const progress = applyTimeouts(attempt.progress, clock.now());
    const response = await buildAttemptResponse(db, { ...attempt, progress });
    quizAttempts.push({ title: attempt.quiz.title, startedAt: row.startedAt, ...response });
  }
  return { quizAttempts };
}
