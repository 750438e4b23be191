import { SECOND_MS } from '@punnet/domain/calendar';
import { privacyRoutes } from '@punnet/domain/privacy';
import { quizRoutes } from '@punnet/domain/quiz';
import { beforeEach, expect, it } from 'vitest';

import { createTestPlayer, createTestQuiz } from '../../test/quizFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let quiz;
let player;

beforeEach(async () => {
  quiz = await createTestQuiz(server);
  player = await createTestPlayer(server, quiz);
});

/** Checks `responses`, and everything that the member can read, the data download included. */
async function expectNoLeak(responses, { closedCount, openedCount }) {
  const bodies = [
    ...responses.map(response => response.body),
    await player.getAttempt(),
    (await player.call(quizRoutes.getCurrentQuiz)).body,
    (await player.call(privacyRoutes.exportAccount)).body,
  ];
  const secrets = [
    ...quiz.questions.slice(openedCount).map(question => question.text),
    ...quiz.questions
      .slice(closedCount)
      .flatMap(({ explanation, productId }) => [explanation, productId]),
  ];
  for (const json of bodies.map(body => JSON.stringify(body))) {
    expect(secrets.filter(secret => json.includes(secret))).toEqual([]);
    expect([...json.matchAll(/correct_?index/gi)].length).toBeLessThanOrEqual(closedCount);
  }
}

it('reveals nothing before the attempt starts', async () => {
  const responses = [
    await player.openQuestion(0),
    await player.answerQuestion(0),
    await player.finishAttempt(),
  ];

  await expectNoLeak(responses, { closedCount: 0, openedCount: 0 });
});

it('reveals no answer before its question is closed, at any step of an attempt', async () => {
  for (const index of quiz.questions.keys()) {
    const responsesWhileOpen = [
      await player.startAttempt(),
      await player.openQuestion(index),
      await player.openQuestion(index + 1),
      await player.answerQuestion(index + 1),
    ];
    await expectNoLeak(responsesWhileOpen, { closedCount: index, openedCount: index + 1 });

    const answerResponse = await player.answerQuestion(index);
    await expectNoLeak([answerResponse], { closedCount: index + 1, openedCount: index + 1 });
  }
});

it('reveals no answer during the grace period, while one is still accepted', async () => {
  await player.startAttempt();
  server.clock.advance(23 * SECOND_MS);

  await expectNoLeak([await player.openQuestion(1)], { closedCount: 0, openedCount: 1 });
});

it("reveals nothing of another member's finished attempt", async () => {
  const otherPlayer = await createTestPlayer(server, quiz);
  await otherPlayer.startAttempt();
  await otherPlayer.finishAttempt();

  await expectNoLeak([], { closedCount: 0, openedCount: 0 });
});

it('includes the closed questions in the data download', async () => {
  await player.startAttempt();
  await player.answerQuestion(0, 2);

  const { body } = await player.call(privacyRoutes.exportAccount);

  expect(body.quizAttempts).toMatchObject([
    { title: 'Cheese quiz', closedQuestions: [{ choiceIndex: 2, correctIndex: 0 }] },
  ]);
});
