import { cheeseQuiz } from '@punnet/dev/demo/content/quizzes/cheese';

import type { Phone } from './phone';

/** Answers a question of the demo quiz that is open when a test starts. */
export async function answerQuestion(
  phone: Phone,
  questionIndex: number,
  { isCorrect = true } = {},
): Promise<void> {
  const question = cheeseQuiz.questions[questionIndex];
  const choice = question?.choices.find(
    (_choice, index) => (index === question.correctIndex) === isCorrect,
  );
  if (!choice) {
    throw new Error(`The demo quiz has no question at index ${questionIndex}`);
  }
  await phone.tap(choice);
}

/** Plays from the intro to the result. The first `correctCount` answers are correct. */
export async function playQuiz(phone: Phone, correctCount: number): Promise<void> {
  for (const index of cheeseQuiz.questions.keys()) {
    await phone.tap(index === 0 ? 'Start the quiz' : 'Next question');
    await answerQuestion(phone, index, { isCorrect: index < correctCount });
  }
  await phone.tap('See my result');
}
