import { DEMO_MEMBER_EMAIL } from '@punnet/dev/demo/demoIds';
import { getDemoDrawId } from '@punnet/dev/demo/loadDraws';
import { QUESTION_COUNT } from '@punnet/domain/quiz';
import { getDraw } from '@punnet/server/draws/draws';
import { resolveProjectPath } from '@punnet/server/platform/paths';
import { getQuizRecord } from '@punnet/server/quiz/quizzes';
import { listRecipes } from '@punnet/server/recipes/recipes';
import { createTestDraw } from '@punnet/server/test/drawFactories';
import { setUpTestGame } from '@punnet/server/test/gameFactories';
import { createTestQuiz } from '@punnet/server/test/quizFactories';

import { expect, test } from '../support/office';
import { clickButton, openMenuItem } from '../support/officeActions';

async function pickProduct(office, input, name) {
  await input.fill(name);
  await office.getByRole('option', { name }).first().click();
}

async function saveForm(office, listTitle) {
  await clickButton(office, 'Save');
  await expect(office.getByRole('heading', { name: listTitle, exact: true })).toBeVisible();
}

test('a step keeps its ingredient, timer and video when a row is removed', async ({
  office,
  server,
}) => {
  await office.goto('/office/#/recipes/create');
  await office.getByLabel('Title').fill('Buttered leeks');
  const ingredients = office.getByRole('region', { name: 'Ingredients' });
  await ingredients.getByRole('textbox', { name: 'Ingredient' }).fill('margarine');
  await clickButton(office, 'Add an ingredient');
  await ingredients.getByRole('textbox', { name: 'Ingredient' }).nth(1).fill('leeks');
  await pickProduct(office, ingredients.getByRole('combobox').nth(1), 'Leeks');
  const steps = office.getByRole('region', { name: 'Steps' });
  await steps.getByLabel('Instruction').fill('Soften the leeks.');
  await steps.getByRole('checkbox', { name: 'margarine' }).click();
  await steps.getByRole('checkbox', { name: 'leeks' }).click();
  await steps.getByLabel('Timer (minutes)').fill('1.5');
  await steps
    .locator('[type=file]')
    .setInputFiles(resolveProjectPath('dev/videos/simmer-rice.mp4'));
  await expect(steps.getByRole('button', { name: 'Replace video' })).toBeVisible();

  await ingredients.getByRole('button', { name: 'Remove' }).first().click();
  await saveForm(office, 'Recipes');

  const recipes = await listRecipes(server.context);
  expect(recipes.find(({ title }) => title === 'Buttered leeks')).toMatchObject({
    ingredients: [{ name: 'leeks', productId: expect.any(String) }],
    steps: [{ ingredientIndexes: [0], timerSec: 90, videoId: expect.stringMatching(/^video-/) }],
  });
});

test('a scheduled draw becomes a contest once its house basket fits', async ({
  office,
  server,
}) => {
  const drawId = await createTestDraw(server, { opensAt: '2027-01-08T08:00:00Z' });
  await office.goto(`/office/#/draws/${drawId}`);
  await office.getByLabel('Basket contest').check();
  await office.getByLabel('Highest value').fill('1');
  await pickProduct(office, office.getByRole('combobox', { name: 'House basket' }), 'Clementines');
  await clickButton(office, 'Save');
  await expect(office.getByRole('region', { name: 'Basket' })).toContainText('worth more than');

  await office.getByLabel('Highest value').fill('45,50');
  await saveForm(office, 'Draws');

  const { db, clock } = server.context;
  expect((await getDraw(db, drawId, clock.now())).contest).toMatchObject({
    valueLimitCents: 4550,
    houseBasket: [{ name: 'Clementines' }],
  });
});

test('a copy of a past contest gets next week’s dates', async ({ office }) => {
  await office.goto(`/office/#/draws/${getDemoDrawId('basket', '2026-12-28')}`);
  await office.getByRole('link', { name: 'Copy to next week' }).click();
  await expect(office.getByText('8 picked')).toBeVisible();
  await office.getByLabel('Prize').fill('A winter basket');

  await saveForm(office, 'Draws');

  await expect(office.getByRole('row', { name: 'A winter basket' })).toContainText(
    '17 January 2027, 20:00',
  );
});

test('a copy of a scheduled draw opens when that one closes', async ({ office }) => {
  await office.goto(`/office/#/draws/${getDemoDrawId('weekly', '2027-01-11')}/show`);

  await office.getByRole('link', { name: 'Copy to next week' }).click();

  await expect(office.getByLabel('Opens')).toHaveValue('2027-01-17T20:00');
});

test('an editor corrects a quiz and removes its voucher', async ({ office, server }) => {
  const { id } = await createTestQuiz(server);
  await office.goto(`/office/#/quizzes/${id}`);
  await office.getByLabel('Voucher for a pass').clear();
  await office
    .getByRole('region', { name: `Question ${QUESTION_COUNT}` })
    .getByLabel('Answer 4 is right')
    .check();

  await saveForm(office, 'Quizzes');

  const quiz = await getQuizRecord(server.context.db, id);
  expect(quiz.reward).toBeNull();
  expect(quiz.questions.at(-1).correctIndex).toBe(3);
});

test('a reward is given once when its response is lost and the admin retries', async ({
  office,
}) => {
  await openMenuItem(office, 'Members');
  await office.getByLabel('Card number or e-mail').fill(DEMO_MEMBER_EMAIL);
  await office.getByRole('link', { name: 'Camille' }).click();
  await clickButton(office, 'Give a reward');
  const dialog = office.getByRole('dialog');
  await dialog.getByLabel('What the member gets').fill('With our apologies');
  await dialog.getByLabel('Value').fill('7,50');
  await dialog.getByLabel('Reason').fill('Bruised peaches');
  await office.route(
    '**/members/*/rewards',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await dialog.getByRole('button', { name: 'Give a reward' }).click();
  await expect(office.getByText('We couldn’t reach the server')).toBeVisible();

  await dialog.getByRole('button', { name: 'Give a reward' }).dblclick();

  await office.getByRole('tab', { name: 'Rewards' }).click();
  await expect(office.getByRole('row', { name: 'With our apologies €7.50' })).toHaveCount(1);
});

test('the Game page shows another editor’s change instead of overwriting it', async ({
  office,
  server,
}) => {
  await openMenuItem(office, 'Game');
  await office.getByLabel('Valid for (days)').fill('30');
  await setUpTestGame(server, { winOneIn: 50 });

  await clickButton(office, 'Save');

  await expect(office.getByText('Someone else has changed this game')).toBeVisible();
  await expect(office.getByLabel('Odds of winning: 1 in')).toHaveValue('50');
});
