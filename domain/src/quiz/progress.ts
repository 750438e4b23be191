import times from 'lodash/times.js';

import { addMilliseconds, type Instant, MINUTE_MS, SECOND_MS } from '../calendar';
import { QUESTION_COUNT } from './schemas';

export const QUESTION_DURATION_SECONDS = 20;
export const QUESTION_DURATION_MS = QUESTION_DURATION_SECONDS * SECOND_MS;
/** How long after a question's deadline its answer is still accepted. */
const NETWORK_GRACE_MS = 3 * SECOND_MS;
/** An attempt ends this long after its latest question was opened. */
export const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
/** Covers every question at its full duration, with a pause after each. */
const TIME_TO_FINISH_MS = 5 * MINUTE_MS;

export interface AttemptProgress {
  /** One per closed question. Null stands for no answer in time. */
  choiceIndexes: (number | null)[];
  /** Set while the question at `choiceIndexes.length` is open. */
  questionDeadline: Date | null;
  /** When the attempt ended, or will end unless another question is opened. */
  endsAt: Date;
}

export interface Answer {
  questionIndex: number;
  choiceIndex: number | null;
}

export interface AttemptTimes {
  now: Date;
  drawClosesAt: Date;
}

/** An attempt must start before this instant. */
export function getStartDeadline(drawClosesAt: Instant): Date {
  return addMilliseconds(new Date(drawClosesAt), -TIME_TO_FINISH_MS);
}

export function isTooLateToStart(drawClosesAt: Instant, now: Instant): boolean {
  return new Date(now) >= getStartDeadline(drawClosesAt);
}

export function isAttemptFinished({ choiceIndexes }: AttemptProgress): boolean {
  return choiceIndexes.length === QUESTION_COUNT;
}

export function calculateScore(
  { choiceIndexes }: AttemptProgress,
  questions: { correctIndex: number }[],
): number {
  return questions.filter(({ correctIndex }, index) => choiceIndexes[index] === correctIndex)
    .length;
}

function startQuestionTimer(
  choiceIndexes: AttemptProgress['choiceIndexes'],
  { now, drawClosesAt }: AttemptTimes,
): AttemptProgress {
  function getDeadline(durationMs: number): Date {
    return new Date(Math.min(now.getTime() + durationMs, drawClosesAt.getTime()));
  }
  return {
    choiceIndexes,
    questionDeadline: getDeadline(QUESTION_DURATION_MS),
    endsAt: getDeadline(IDLE_TIMEOUT_MS),
  };
}

/** The progress of a new attempt, whose first question is open. */
export function createProgress(attemptTimes: AttemptTimes): AttemptProgress {
  return startQuestionTimer([], attemptTimes);
}

/** Changes nothing unless `questionIndex` is the next question and none is open. */
export function openQuestion(
  progress: AttemptProgress,
  questionIndex: number,
  attemptTimes: AttemptTimes,
): AttemptProgress {
  const { choiceIndexes, questionDeadline } = progress;
  const isNext = questionDeadline === null && questionIndex === choiceIndexes.length;
  return isNext ? startQuestionTimer(choiceIndexes, attemptTimes) : progress;
}

/** Changes nothing unless `questionIndex` is the open question. */
export function answerQuestion(
  progress: AttemptProgress,
  { questionIndex, choiceIndex }: Answer,
  now: Date,
): AttemptProgress {
  if (progress.questionDeadline === null || questionIndex !== progress.choiceIndexes.length) {
    return progress;
  }
  return {
    choiceIndexes: [...progress.choiceIndexes, choiceIndex],
    questionDeadline: null,
    endsAt: questionIndex === QUESTION_COUNT - 1 ? now : progress.endsAt,
  };
}

/** Closes every remaining question without an answer. */
export function finishAttempt(progress: AttemptProgress, now: Date): AttemptProgress {
  if (isAttemptFinished(progress)) {
    return progress;
  }
  return {
    choiceIndexes: times(QUESTION_COUNT, index => progress.choiceIndexes[index] ?? null),
    questionDeadline: null,
    endsAt: now,
  };
}

function applyQuestionTimeout(progress: AttemptProgress, now: Date): AttemptProgress {
  const { choiceIndexes, questionDeadline } = progress;
  if (questionDeadline === null || now <= addMilliseconds(questionDeadline, NETWORK_GRACE_MS)) {
    return progress;
  }
  const emptyAnswer = { questionIndex: choiceIndexes.length, choiceIndex: null };
  return answerQuestion(progress, emptyAnswer, questionDeadline);
}

/** Closes whatever has timed out by `now`. It precedes every other transition. */
export function applyTimeouts(storedProgress: AttemptProgress, now: Date): AttemptProgress {
  const progress = applyQuestionTimeout(storedProgress, now);
  return now >= progress.endsAt ? finishAttempt(progress, progress.endsAt) : progress;
}
