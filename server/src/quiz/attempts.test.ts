import { MINUTE_MS, SECOND_MS } from '@punnet/domain/calendar';
import { drawRoutes } from '@punnet/domain/draws';
import { privacyRoutes } from '@punnet/domain/privacy';
import { IDLE_TIMEOUT_MS, quizRoutes } from '@punnet/domain/quiz';
import { rewardRoutes } from '@punnet/domain/rewards';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { TEST_DRAW } from '../../test/drawFactories';
import { createTestPlayer, createTestQuiz } from '../../test/quizFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let quiz;
let player;

beforeEach(async () => {
  quiz = await createTestQuiz(server);
  player = await createTestPlayer(server, quiz);
});

/** Starts the attempt and answers its first `correctCount` questions correctly. */
async function answerCorrectly(correctCount) {
  await player.startAttempt();
  for (let index = 0; index < correctCount; index += 1) {
    await player.openQuestion(index);
    await player.answerQuestion(index);
  }
}

function listRows(table) {
  return server.db.selectFrom(table).selectAll().execute();
}

function blockCard() {
  return server.db.updateTable('card').set({ status: 'blocked' }).execute();
}

describe('starting', () => {
  it('opens the first question for 20 seconds', async () => {
    expect(await player.startAttempt()).toMatchObject({
      status: 201,
      body: { openQuestion: { text: 'Question 0?', deadline: '2027-01-06T10:00:20.000Z' } },
    });
  });

  it('does not restart the timer on a repeat', async () => {
    const { body } = await player.startAttempt();
    server.clock.advance(5 * SECOND_MS);

    expect(await player.startAttempt()).toMatchObject({ status: 200, body });
  });

  it('creates one attempt from concurrent requests', async () => {
    const responses = await Promise.all(times(4, () => player.startAttempt()));

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 201]);
  });

  it('gives no second attempt to a person who deletes their account and rejoins', async () => {
    await answerCorrectly(10);
    await player.call(privacyRoutes.deleteAccount);
    const rejoinedPlayer = await createTestPlayer(server, quiz, player.email);

    expect(await rejoinedPlayer.startAttempt()).toMatchObject({
      status: 200,
      body: { score: 10, openQuestion: null, rewardId: null },
    });
  });

  it('moves the entry of a passed attempt to the account of a person who rejoins', async () => {
    await answerCorrectly(10);
    await player.call(privacyRoutes.deleteAccount);
    const rejoinedPlayer = await createTestPlayer(server, quiz, player.email);

    await rejoinedPlayer.startAttempt();

    const { body } = await rejoinedPlayer.call(drawRoutes.listDrawEntries);
    expect(body.items).toMatchObject([{ source: 'quiz' }]);
  });

  it.each([
    ['2027-01-03T18:59:59Z', 'quiz_not_open'],
    ['2027-01-10T18:55:00Z', 'quiz_closed'],
  ])('is refused at %s with %s', async (timestamp, code) => {
    server.clock.set(timestamp);

    expect(await player.startAttempt()).toMatchObject({ status: 422, body: { code } });
  });

  it('leaves the last starter time for every question and the entry', async () => {
    server.clock.set('2027-01-10T18:54:59Z');
    await player.startAttempt();

    for (const index of quiz.questions.keys()) {
      await player.openQuestion(index);
      server.clock.advance(23 * SECOND_MS);
      await player.answerQuestion(index);
    }

    expect(await player.getAttempt()).toMatchObject({ score: 10, entry: { source: 'quiz' } });
  });

  it('is refused for a blocked card', async () => {
    await blockCard();

    expect((await player.startAttempt()).status).toBe(403);
  });

  it('is refused for an unknown quiz', async () => {
    const params = { id: quiz.drawId };

    expect((await player.call(quizRoutes.startQuizAttempt, { params })).status).toBe(404);
  });
});

describe('answering', () => {
  beforeEach(async () => {
    await player.startAttempt();
  });

  it.each([
    [23_000, 1],
    [23_001, 0],
  ])('scores a correct answer after %i ms as %i', async (delayMs, expectedScore) => {
    server.clock.advance(delayMs);

    expect((await player.answerQuestion(0)).body.score).toBe(expectedScore);
  });

  it('keeps the first answer when the revealed one is sent afterwards', async () => {
    await player.answerQuestion(0, 3);

    const { body } = await player.answerQuestion(0);

    expect(body).toMatchObject({ score: 0, closedQuestions: [{ choiceIndex: 3 }] });
  });

  it('does not apply a delayed repeat to the next question', async () => {
    await player.answerQuestion(0);
    await player.openQuestion(1);

    const { body } = await player.answerQuestion(0);

    expect(body).toMatchObject({ score: 1, openQuestion: { index: 1 } });
  });

  it('ignores an answer to a question that has not been opened', async () => {
    await player.answerQuestion(0);

    expect((await player.answerQuestion(1)).body.closedQuestions).toHaveLength(1);
  });

  it('does not restart the timer when the open question is requested again', async () => {
    server.clock.advance(15 * SECOND_MS);

    const { body } = await player.openQuestion(0);

    expect(body.openQuestion.deadline).toBe('2027-01-06T10:00:20.000Z');
  });

  it('loses only the open question to ten minutes without a connection', async () => {
    server.clock.advance(10 * MINUTE_MS);
    await player.openQuestion(1);

    const { body } = await player.answerQuestion(1);

    expect(body.closedQuestions).toMatchObject([{ choiceIndex: null }, { choiceIndex: 1 }]);
  });

  it.each([
    [10, 0],
    [-1, 0],
    [0, 4],
    [0, 0.5],
  ])('refuses questionIndex %d with choiceIndex %d', async (questionIndex, choiceIndex) => {
    expect((await player.answerQuestion(questionIndex, choiceIndex)).status).toBe(400);
  });

  it('is refused for another member, who has no attempt', async () => {
    const otherPlayer = await createTestPlayer(server, quiz);

    expect((await otherPlayer.answerQuestion(0)).status).toBe(404);
  });

  it('is refused once the card is blocked', async () => {
    await blockCard();

    expect((await player.answerQuestion(0)).status).toBe(403);
  });
});

describe('leaving', () => {
  it('counts the remaining questions as wrong', async () => {
    await answerCorrectly(2);
    await player.finishAttempt();

    await player.openQuestion(2);
    const { body } = await player.answerQuestion(2);

    expect(body).toMatchObject({ score: 2, finishedAt: '2027-01-06T10:00:00.000Z' });
  });

  it('finishes an abandoned attempt at the idle timeout', async () => {
    await answerCorrectly(2);
    server.clock.advance(2 * IDLE_TIMEOUT_MS);

    const { body } = await player.openQuestion(2);

    expect(body).toMatchObject({ openQuestion: null, finishedAt: '2027-01-06T10:30:00.000Z' });
  });

  it('finishes an attempt when its draw closes', async () => {
    server.clock.set('2027-01-10T18:54:00Z');
    await answerCorrectly(6);
    server.clock.set('2027-01-10T18:59:55Z');
    await player.openQuestion(6);
    server.clock.set(TEST_DRAW.closesAt);

    const { body } = await player.answerQuestion(6);

    expect(body).toMatchObject({ score: 6, finishedAt: TEST_DRAW.closesAt });
  });
});

describe('passing', () => {
  it('awards nothing below the pass score', async () => {
    await answerCorrectly(6);
    await player.finishAttempt();

    expect(await listRows('drawEntry')).toEqual([]);
    expect(await listRows('reward')).toEqual([]);
  });

  it("grants the quiz's reward", async () => {
    await answerCorrectly(7);

    const params = { id: (await player.getAttempt()).rewardId };
    const { body } = await player.call(rewardRoutes.getReward, { params });

    expect(body).toMatchObject({ title: '€1 voucher', source: 'quiz', expiresAt: '2027-01-20' });
  });

  it('awards only the entry when the quiz has no reward', async () => {
    player = await createTestPlayer(server, await createTestQuiz(server, { reward: null }));

    await answerCorrectly(7);

    expect(await player.getAttempt()).toMatchObject({ entry: { source: 'quiz' }, rewardId: null });
  });

  it('awards once when the passing answer arrives concurrently', async () => {
    await answerCorrectly(6);
    await player.openQuestion(6);

    await Promise.all(times(20, () => player.answerQuestion(6)));

    expect(await listRows('drawEntry')).toMatchObject([{ source: 'quiz' }]);
    expect(await listRows('reward')).toHaveLength(1);
  });

  it('grants no further reward above the pass score', async () => {
    await answerCorrectly(10);

    expect(await listRows('reward')).toHaveLength(1);
  });

  it('keeps and reports an earlier manual entry', async () => {
    const { body } = await player.call(drawRoutes.enterDraw, { params: { id: quiz.drawId } });

    await answerCorrectly(7);

    const { entry } = await player.getAttempt();
    expect(entry).toEqual({ ticketCode: body.ticketCode, source: 'manual' });
    expect(await listRows('drawEntry')).toHaveLength(1);
  });

  it('takes part in the draw even if the app is never opened again', async () => {
    await answerCorrectly(7);

    server.clock.set(TEST_DRAW.closesAt);
    await server.scheduler.runDueTasks();
    await server.waitForJobs();

    const { body } = await player.call(drawRoutes.getDrawEntry, { params: { id: quiz.drawId } });
    expect(body.entry).toMatchObject({ source: 'quiz', won: true });
  });
});
