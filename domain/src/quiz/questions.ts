import type { ClosedQuestion, OpenQuestion, QuizAttempt } from './schemas';

export type Verdict = 'correct' | 'wrong' | 'unanswered';

export function isQuestionOpen(question: OpenQuestion | ClosedQuestion): question is OpenQuestion {
  return 'deadline' in question;
}

export function getVerdict({ choiceIndex, correctIndex }: ClosedQuestion): Verdict {
  if (choiceIndex === null) {
    return 'unanswered';
  }
  return choiceIndex === correctIndex ? 'correct' : 'wrong';
}

/** Opening a question and closing it are one step each, so the count orders an attempt's states. */
export function countAttemptSteps({ closedQuestions, openQuestion }: QuizAttempt): number {
  return 2 * closedQuestions.length + (openQuestion ? 1 : 0);
}
