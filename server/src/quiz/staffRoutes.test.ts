import { officeQuizRoutes as routes } from '@punnet/domain/office';
import { quizRoutes } from '@punnet/domain/quiz';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDraw } from '../../test/drawFactories';
import { createTestMember } from '../../test/factories';
import { createTestQuiz } from '../../test/quizFactories';
import { createTestStaff } from '../../test/staffFactories';
import { TEST_START_TIME } from '../../test/testClock';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let editor, quiz, params;

beforeEach(async () => {
  editor = await createTestStaff(server);
  quiz = await createTestQuiz(server);
  params = { id: quiz.id };
});

it('creates a quiz for a weekly draw', async () => {
  const drawId = await createTestDraw(server, { prize: 'Mixer', closesAt: '2027-01-17T19:00:00Z' });

  const { body } = await editor.call(routes.create, { body: { ...quiz, drawId } });

  expect(body).toMatchObject({ prize: 'Mixer', status: 'open', questions: quiz.questions });
});

it('refuses a quiz that would close together with another', async () => {
  const drawId = await createTestDraw(server);

  const { body } = await editor.call(routes.create, { body: { ...quiz, drawId } });

  expect(body).toMatchObject({ code: 'quiz_overlap', field: 'drawId' });
});

it('edits a quiz without attempts', async () => {
  const { body } = await editor.call(routes.update, { params, body: { ...quiz, reward: null } });

  expect(body).toMatchObject({ ...quiz, reward: null, hasAttempts: false });
});

it('deletes a quiz without attempts', async () => {
  await editor.call(routes.delete, { params });

  expect((await editor.call(routes.list)).body.items).toEqual([]);
});

it('offers only the draws that have no quiz and have not closed', async () => {
  await createTestDraw(server, { closesAt: TEST_START_TIME });
  const id = await createTestDraw(server);

  expect((await editor.call(routes.listAvailableDraws)).body.items).toMatchObject([{ id }]);
});

describe('a quiz with an attempt', () => {
  beforeEach(async () => {
    await (await createTestMember(server)).call(quizRoutes.startQuizAttempt, { params });
  });

  it('is marked as played', async () => {
    expect((await editor.call(routes.get, { params })).body.hasAttempts).toBe(true);
  });

  it('cannot be edited', async () => {
    const response = await editor.call(routes.update, { params, body: { ...quiz, passScore: 1 } });

    expect(response).toMatchObject({ status: 409, body: { code: 'quiz_frozen' } });
  });

  it('cannot get another reward', async () => {
    const body = { ...quiz, reward: { valueCents: 9900, validityDays: 7 } };

    expect((await editor.call(routes.update, { params, body })).body.code).toBe('quiz_frozen');
  });

  it('can lose its reward', async () => {
    await editor.call(routes.removeReward, { params });

    expect((await editor.call(routes.get, { params })).body.reward).toBeNull();
  });

  it('cannot be deleted', async () => {
    expect((await editor.call(routes.delete, { params })).body.code).toBe('quiz_frozen');
  });
});
