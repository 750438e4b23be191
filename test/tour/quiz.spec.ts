import { MINUTE_MS } from '@punnet/domain/calendar';

import { answerQuestion, playQuiz } from '../support/quiz';
import { expect, test } from '../support/tour';

test('Passing the quiz', async ({ phone, inspectScreen }) => {
  await phone.launch('quiz');
  await expect(phone.getButton('Start the quiz')).toBeEnabled();
  await inspectScreen('quiz-intro');

  await phone.setDevice({ network: 'offline' });
  await expect(phone.getButton('Start the quiz')).toBeDisabled();
  await inspectScreen('quiz-offline');

  await phone.setDevice({ network: 'online' });
  await playQuiz(phone, 8);
  await inspectScreen('quiz-passed');

  await phone.getButton('More about Crème fraîche').scrollIntoViewIfNeeded();
  await inspectScreen('quiz-answers');

  await phone.tap('More about Crème fraîche');
  await expect(
    phone.page.getByRole('heading', { name: 'Crème fraîche', exact: true }),
  ).toBeVisible();
});

test('Leaving the quiz', async ({ phone, inspectScreen }) => {
  await phone.launch('quiz');
  await phone.tap('Start the quiz');
  await answerQuestion(phone, 0);
  await phone.tap('Next question');
  await answerQuestion(phone, 1, { isCorrect: false });
  await expect(phone.getText('Not quite')).toBeVisible();
  await inspectScreen('quiz-feedback');

  await phone.tap('Next question');
  await expect(phone.page.getByRole('timer')).toBeVisible();
  await inspectScreen('quiz-question');

  await phone.advanceClock(MINUTE_MS);
  await expect(phone.getText('Time’s up')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.getButton('Keep playing')).toBeVisible();
  await inspectScreen('quiz-leave');

  await phone.tap('Leave the quiz');
  await phone.tap('Cheese quiz, You scored 1/10');
  await expect(phone.getText('1/10')).toBeVisible();
  await inspectScreen('quiz-failed');
});

test('A quiz that cannot be started', async ({ phone, server, inspectScreen }) => {
  await phone.launch('quiz', { email: null });
  await expect(phone.getButton('Join free to play')).toBeVisible();
  await inspectScreen('quiz-guest');

  await phone.moveClockTo('2027-01-10T19:56:00+01:00');
  await expect(phone.getText('Too late for this one')).toBeVisible();
  await inspectScreen('quiz-too-late');

  await server.context.db.deleteFrom('quiz').execute();
  await phone.openLink('quiz');
  await expect(phone.getText('No quiz right now')).toBeVisible();
  await inspectScreen('quiz-none');
});
