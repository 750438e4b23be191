import { DEMO_MEMBER_EMAIL } from '@punnet/dev/demo/demoIds';
import { getDemoDrawId } from '@punnet/dev/demo/loadDraws';
import { tillRoutes } from '@punnet/domain/till';
import { createTestDraw } from '@punnet/server/test/drawFactories';
import times from 'lodash/times.js';

import { expect, test } from '../support/fixtures';
import { swipeHorizontally } from '../support/swipe';

const WEEKLY_DRAW_ID = getDemoDrawId('weekly', '2027-01-04');
const CONTEST_PATH = `draws/${getDemoDrawId('basket', '2027-01-04')}`;
const PAST_CONTEST_PATH = `draws/${getDemoDrawId('basket', '2026-12-28')}`;

function swipeCard({ page }, distance) {
  return swipeHorizontally(page, { x: 195, y: 300 }, distance);
}

function listWeeklyEntries({ context }) {
  return context.db
    .selectFrom('drawEntry')
    .selectAll()
    .where('drawId', '=', WEEKLY_DRAW_ID)
    .execute();
}

test('4. a second tap on an entered draw creates no second entry', async ({ phone, server }) => {
  await phone.launch(`draws/${WEEKLY_DRAW_ID}`);
  await phone.tap('Enter');

  await phone.tap('Entered');

  await expect(phone.getButton('Entered')).toBeVisible();
  expect(await listWeeklyEntries(server)).toHaveLength(1);
});

test('a refusal as already entered shows as Entered', async ({ phone }) => {
  await phone.launch(`draws/${WEEKLY_DRAW_ID}`);
  // The request reaches the server twice, and the app gets the second response.
  await phone.page.route('**/entries', async route => {
    await route.fetch();
    await route.continue();
  });
  const response = phone.page.waitForResponse('**/entries');

  await phone.tap('Enter');

  expect((await response).status()).toBe(409);
  await expect(phone.getButton('Entered')).toBeVisible();
});

test('swipes and an undo leave a basket that survives a restart', async ({ phone }) => {
  await phone.launch(`${CONTEST_PATH}/basket`);
  await expect(phone.getButton('Add')).toBeVisible();

  await swipeCard(phone, -150);
  await expect(phone.getButton('Undo')).toBeEnabled();
  await expect(phone.getText('0 of 8 picked')).toBeVisible();
  await swipeCard(phone, 150);
  await expect(phone.getText('1 of 8 picked')).toBeVisible();
  await phone.tap('Add');
  await phone.tap('Add');
  await phone.tap('Undo');
  await phone.openLink(`${CONTEST_PATH}/basket`);

  await expect(phone.getText('2 of 8 picked')).toBeVisible();
});

test('a member fills, enters, edits, wins, claims and collects a basket', async ({
  phone,
  server,
  till,
}) => {
  await phone.launch(CONTEST_PATH);
  await phone.tap('Fill my basket');
  await phone.tap('Add');
  await phone.tap('Enter with this basket');

  await phone.tap('Edit basket');
  await phone.tap(/^Remove /);
  await phone.openTab('Browse all');
  await phone.page.getByPlaceholder(/search/i).fill('clem');
  await phone.tap('Add Clementines');
  await phone.tap('Save this basket');
  await expect(phone.getButton('Entered')).toBeVisible();

  await phone.moveClockTo('2027-01-11T09:00:00Z');
  await server.inbox.takeMessage(DEMO_MEMBER_EMAIL, /^You won/);
  await phone.openLink('home');
  await phone.tap(/^You won/);
  await phone.tap('Claim your prize');
  await phone.tap(/^Collect from Lyon/);
  await expect(phone.getText('Your prize is waiting')).toBeVisible();

  await phone.openLink('card');
  const token = await phone.readQrCode();
  const { scanId, rewards } = (await till.call(tillRoutes.validateCard, { body: { token } })).body;
  const prize = rewards.find(reward => reward.source === 'draw');
  expect(prize.contents).toEqual(['Clementines, 1 kg']);
  const redeemPrize = reference =>
    till.call(tillRoutes.redeemReward, { body: { scanId, rewardId: prize.id, reference } });
  expect((await redeemPrize('SALE-1')).status).toBe(201);
  expect((await redeemPrize('SALE-2')).status).toBe(409);

  await phone.openLink(CONTEST_PATH);
  await expect(phone.getText('Enjoy your prize')).toBeVisible();
});

test('a member who did not win enters the next contest with the same basket', async ({ phone }) => {
  await phone.launch(PAST_CONTEST_PATH);

  await phone.tap('Enter again with this basket');
  await expect(phone.getText('8 of 8 picked')).toBeVisible();
  await phone.tap('Enter with this basket');

  await expect(phone.getText('Your basket is in the draw')).toBeVisible();
});

test('an earlier basket does not replace a started one unasked', async ({ phone }) => {
  await phone.launch(`${CONTEST_PATH}/basket`);
  await phone.tap('Add');
  await expect(phone.getText('1 of 8 picked')).toBeVisible();
  await phone.openLink(PAST_CONTEST_PATH);

  await phone.tap('Enter again with this basket');
  await phone.tap('Keep my picks');

  await expect(phone.getText('1 of 8 picked')).toBeVisible();
});

test('earlier draws load on request', async ({ phone, server }) => {
  const period = { opensAt: '2026-01-01T00:00:00.000Z', closesAt: '2026-06-01T00:00:00.000Z' };
  await Promise.all(times(20, () => createTestDraw(server, period)));
  await createTestDraw(server, { ...period, closesAt: '2026-02-01T00:00:00.000Z', prize: 'A wok' });
  await server.scheduler.runDueTasks();
  await phone.launch('draws');
  await phone.openTab('Past');

  await phone.tap('Show earlier draws');

  await expect(phone.getButton(/A wok/)).toBeVisible();
});
