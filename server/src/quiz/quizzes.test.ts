import { randomUUID } from 'node:crypto';

import { quizInputSchema, quizRoutes } from '@punnet/domain/quiz';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDraw, TEST_DRAW } from '../../test/drawFactories';
import { createTestProduct } from '../../test/factories';
import { createTestPlayer, createTestQuiz } from '../../test/quizFactories';
import { setUpTestServer } from '../../test/testServer';
import { updateDraw } from '../draws/drawWrites';
import { deleteQuiz, updateQuiz } from './quizWrites';

const server = await setUpTestServer();
let quiz;

beforeEach(async () => {
  quiz = await createTestQuiz(server);
});

async function getCurrentQuiz() {
  return (await server.guest.call(quizRoutes.getCurrentQuiz)).body.quiz;
}

function editQuiz(changes) {
  return updateQuiz(server.db, quiz.id, quizInputSchema.parse({ ...quiz, ...changes }));
}

function replaceFirstQuestion(changes) {
  return { questions: quiz.questions.with(0, { ...quiz.questions[0], ...changes }) };
}

describe('the current quiz', () => {
  it('is shown to a guest with its week and draw', async () => {
    expect(await getCurrentQuiz()).toMatchObject({
      title: 'Cheese quiz',
      weekOf: '2027-01-04',
      passScore: 7,
      draw: { prize: 'Copper pan' },
    });
  });

  it("is replaced by the next draw's quiz when its draw closes", async () => {
    const drawTimes = { opensAt: TEST_DRAW.closesAt, closesAt: '2027-01-18T00:00:00+01:00' };
    const { id } = await createTestQuiz(server, {
      drawId: await createTestDraw(server, drawTimes),
    });

    server.clock.set(TEST_DRAW.closesAt);

    expect(await getCurrentQuiz()).toMatchObject({ id, weekOf: '2027-01-11' });
  });

  it('is null until its draw opens', async () => {
    server.clock.set('2027-01-03T18:59:59Z');

    expect(await getCurrentQuiz()).toBeNull();
  });
});

describe('editing', () => {
  it('updates a quiz that has no attempts', async () => {
    await editQuiz({ passScore: 9 });

    expect(await getCurrentQuiz()).toMatchObject({ passScore: 9 });
  });

  it('deletes a quiz that has no attempts', async () => {
    await deleteQuiz(server.db, quiz.id);

    expect(await getCurrentQuiz()).toBeNull();
  });

  it.each([
    ['update', () => editQuiz(replaceFirstQuestion({ correctIndex: 1 }))],
    ['delete', () => deleteQuiz(server.db, quiz.id)],
  ])('refuses to %s a quiz that has an attempt', async (_operation, changeQuiz) => {
    const player = await createTestPlayer(server, quiz);
    await player.startAttempt();

    await expect(changeQuiz()).rejects.toMatchObject({ statusCode: 409, code: 'quiz_frozen' });
  });

  it('refuses a second quiz for a draw', async () => {
    await expect(createTestQuiz(server, { drawId: quiz.drawId })).rejects.toMatchObject({
      code: 'draw_has_quiz',
    });
  });

  it('refuses a basket contest as the draw', async () => {
    const houseProductIds = [quiz.questions[0].productId];
    const contest = { slotCount: 1, valueLimitCents: 1000, houseProductIds };
    const drawId = await createTestDraw(server, { kind: 'basket', contest });

    await expect(editQuiz({ drawId })).rejects.toMatchObject({ field: 'drawId' });
  });

  it('names the question whose product is unknown', async () => {
    const changes = replaceFirstQuestion({ productId: randomUUID() });

    await expect(editQuiz(changes)).rejects.toMatchObject({ field: 'questions.0.productId' });
  });

  it('refuses a question with a repeated choice', () => {
    const changes = replaceFirstQuestion({ choices: ['Cow', 'Ewe', 'Goat', ' Cow '] });

    const { error } = quizInputSchema.safeParse({ ...quiz, ...changes });

    expect(error.issues).toMatchObject([{ path: ['questions', 0, 'choices'] }]);
  });
});

it("refuses to turn a quiz's draw into a basket contest", async () => {
  const terms = { ...TEST_DRAW, opensAt: '2027-01-08T10:00:00.000Z' };
  const { drawId } = await createTestQuiz(server, { drawId: await createTestDraw(server, terms) });
  const product = await createTestProduct(server);
  const contest = { slotCount: 1, valueLimitCents: 1000, houseProductIds: [product.id] };

  const update = updateDraw(
    server.db,
    drawId,
    { ...terms, kind: 'basket', contest },
    server.clock.now(),
  );

  await expect(update).rejects.toMatchObject({ code: 'draw_has_quiz' });
});
