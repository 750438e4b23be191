import { getDemoDrawId } from '@punnet/dev/demo/loadDraws';
import { MINUTE_MS } from '@punnet/domain/calendar';

import { expect, test } from '../support/fixtures';
import { answerQuestion, playQuiz } from '../support/quiz';

test('5. eight correct answers show 8/10 and enter the draw', async ({ phone, server }) => {
  await phone.launch();
  await phone.tap('Cheese quiz, 10 questions');

  await playQuiz(phone, 8);

  await expect(phone.getText('8/10')).toBeVisible();
  const entries = await server.context.db
    .selectFrom('drawEntry')
    .select(['source', 'ticketCode'])
    .where('drawId', '=', getDemoDrawId('weekly', '2027-01-04'))
    .execute();
  expect(entries).toMatchObject([{ source: 'quiz' }]);
  await expect(phone.getText(`Entered · ${entries[0].ticketCode}`)).toBeVisible();
});

test('the quiz continues when every response to a write is lost', async ({ phone }) => {
  await phone.launch('quiz');
  await phone.page.route(/\/(attempts|questions|answers)$/, async route => {
    await route.fetch();
    await route.abort();
  });

  await phone.tap('Start the quiz');
  await answerQuestion(phone, 0);
  await phone.tap('Next question');
  await answerQuestion(phone, 1);

  await expect(phone.getText('2 right · 7 to pass')).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a dropped connection costs only the open question', async ({ phone }) => {
  await phone.launch('quiz');
  await phone.tap('Start the quiz');
  await expect(phone.getText('Question 1 of 10')).toBeVisible();

  await phone.setDevice({ network: 'offline' });
  await phone.advanceClock(5 * MINUTE_MS);
  await phone.setDevice({ network: 'online' });

  await expect(phone.getText('Time’s up')).toBeVisible();
  await phone.tap('Next question');
  await answerQuestion(phone, 1);
  await expect(phone.getText('1 right · 7 to pass')).toBeVisible();
});
