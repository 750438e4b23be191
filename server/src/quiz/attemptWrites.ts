import {
  applyTimeouts,
  type AttemptProgress,
  type AttemptTimes,
  calculateScore,
  createProgress,
  isTooLateToStart,
  type QuizAttempt,
} from '@punnet/domain/quiz';

import { enterDraw } from '../draws/entryWrites';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { type AttemptRecord, buildAttemptResponse, loadAttemptRecord } from './attempts';
import { awardPass } from './awardPass';
import { getQuizRecord, type QuizRecord } from './quizzes';

export interface AttemptKey {
  quizId: string;
  memberId: string;
}

interface NewAttempt extends AttemptKey {
  participantId: string;
}

/** Returns `progress` itself to change nothing. */
export type Transition = (progress: AttemptProgress, times: AttemptTimes) => AttemptProgress;

function assertCanStart({ drawOpensAt, drawClosesAt }: QuizRecord, now: Date): void {
  if (now < drawOpensAt) {
    throw new HttpError(422, 'quiz_not_open', 'This quiz isn’t open yet.');
  }
  if (isTooLateToStart(drawClosesAt, now)) {
    throw new HttpError(422, 'quiz_closed', 'It’s too late to start this quiz.');
  }
}

/**
 * Returns whether the person has an attempt. One from their deleted account moves to `memberId`,
 * with the draw entry that it earned.
 */
async function adoptExistingAttempt(
  transaction: Database,
  { quizId, memberId, participantId }: NewAttempt,
  now: Date,
): Promise<boolean> {
  const attempt = await transaction
    .updateTable('quizAttempt')
    .set(eb => ({
      memberId,
      // The reward stays with the deleted account.
      rewardId: eb.case().when('memberId', '=', memberId).then(eb.ref('rewardId')).end(),
    }))
    .where('quizId', '=', quizId)
    .where('participantId', '=', participantId)
    .returning('score')
    .executeTakeFirst();
  if (!attempt) {
    return false;
  }
  const { drawId, passScore } = await getQuizRecord(transaction, quizId);
  if (attempt.score >= passScore) {
    await enterDraw(transaction, { drawId, memberId, participantId, source: 'quiz' }, now);
  }
  return true;
}

export function startAttempt(
  { db, clock }: ServerContext,
  attempt: NewAttempt,
): Promise<'started' | 'alreadyStarted'> {
  return db.transaction().execute(async transaction => {
    if (await adoptExistingAttempt(transaction, attempt, clock.now())) {
      return 'alreadyStarted';
    }
    // The shared lock makes an editor's update wait, so that its trigger sees this attempt.
    await transaction
      .selectFrom('quiz')
      .select('id')
      .where('id', '=', attempt.quizId)
      .forShare()
      .execute();
    const quiz = await getQuizRecord(transaction, attempt.quizId);
    const now = clock.now();
    assertCanStart(quiz, now);

    const progress = createProgress({ now, drawClosesAt: quiz.drawClosesAt });
    const choiceIndexes = JSON.stringify(progress.choiceIndexes);
    const insertedRow = await transaction
      .insertInto('quizAttempt')
      .values({ ...attempt, ...progress, choiceIndexes, startedAt: now })
      .onConflict(conflict => conflict.doNothing())
      .returning('quizId')
      .executeTakeFirst();
    return insertedRow ? 'started' : 'alreadyStarted';
  });
}

/** The answer that reaches `passScore` awards the pass, so an abandoned attempt needs no clean-up. */
async function saveProgress(
  { settings }: ServerContext,
  transaction: Database,
  attempt: AttemptRecord,
  { progress, now }: { progress: AttemptProgress; now: Date },
): Promise<AttemptRecord> {
  const { quiz, participantId } = attempt;
  const previousScore = calculateScore(attempt.progress, quiz.questions);
  const score = calculateScore(progress, quiz.questions);
  const isNewPass = previousScore < quiz.passScore && score >= quiz.passScore;
  const rewardId = isNewPass
    ? await awardPass(transaction, attempt, settings.chain, now)
    : attempt.rewardId;

  await transaction
    .updateTable('quizAttempt')
    .set({ ...progress, choiceIndexes: JSON.stringify(progress.choiceIndexes), score, rewardId })
    .where('quizId', '=', quiz.id)
    .where('participantId', '=', participantId)
    .execute();
  return { ...attempt, progress, rewardId };
}

/** Applies timeouts, then `transition`, under the row lock. Null when the member has no attempt. */
export function updateAttempt(
  context: ServerContext,
  { quizId, memberId }: AttemptKey,
  transition: Transition,
): Promise<QuizAttempt | null> {
  return context.db.transaction().execute(async transaction => {
    const row = await transaction
      .selectFrom('quizAttempt')
      .selectAll()
      .where('quizId', '=', quizId)
      .where('memberId', '=', memberId)
      .forUpdate()
      .executeTakeFirst();
    if (!row) {
      return null;
    }

    const now = context.clock.now();
    let attempt = await loadAttemptRecord(transaction, row);
    const { drawClosesAt } = attempt.quiz;
    const progress = transition(applyTimeouts(attempt.progress, now), { now, drawClosesAt });
    if (progress !== attempt.progress) {
      attempt = await saveProgress(context, transaction, attempt, { progress, now });
    }
    return buildAttemptResponse(transaction, attempt);
  });
}
