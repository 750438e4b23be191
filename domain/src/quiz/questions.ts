import type { ClosedQuestion, OpenQuestion } from './schemas';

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
