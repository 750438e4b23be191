import { buildGamePagePath, gameRoutes } from '@punnet/domain/game';
import { createTestMember } from '@punnet/server/test/factories';
import { LOSING_ODDS, setUpTestGame } from '@punnet/server/test/gameFactories';

import { expectAccessiblePage } from '../support/accessibility';
import { expect, test } from '../support/tour';

test('a day of Lucky crates', async ({ phone, page, server, inspectScreen }) => {
  const game = page.frameLocator('iframe[title="Lucky crates"]');
  await setUpTestGame(server, LOSING_ODDS);
  await phone.launch('game');
  await phone.tap('Play');
  for (const crateNumber of [1, 3, 5, 8]) {
    await game.getByRole('button', { name: `Open crate ${crateNumber}` }).click();
  }
  await inspectScreen('game-crates');

  await phone.tap('Show my result');
  await expect(phone.getText('Not this time')).toBeVisible();
  await inspectScreen('game-lost');

  await setUpTestGame(server);
  await phone.tap('Play again');
  await game.getByRole('button', { name: 'Open all' }).click();
  await inspectScreen('game-match');

  await game.getByRole('button', { name: 'See my voucher' }).click();
  await expect(phone.getText('You won!')).toBeVisible();
  await inspectScreen('game-won');

  await page.route('**/api/game/', async route => {
    await phone.setDevice({ network: 'offline' });
    await route.fulfill({ body: '' });
  });
  await phone.tap('Play again');
  await expect(phone.getText(/couldn’t show the crates/)).toBeVisible();
  await inspectScreen('game-page-failed');
});

test('Lucky crates before a play', async ({ phone, server, inspectScreen }) => {
  await phone.launch('game', { email: null });
  await expect(phone.getButton('Create account')).toBeVisible();
  await inspectScreen('game-guest');

  await phone.launch('game');
  await expect(phone.getText('1 in 5')).toBeVisible();
  await inspectScreen('game');

  await phone.setDevice({ network: 'offline' });
  await expect(phone.getButton('Play')).toBeDisabled();
  await inspectScreen('game-offline');

  await setUpTestGame(server, { dailyBudgetCents: 600 });
  const winner = await createTestMember(server);
  await Promise.all([1, 2, 3].map(() => winner.call(gameRoutes.createSession)));
  await phone.launch('game', { email: (await createTestMember(server)).email });
  await expect(phone.getText('Today’s vouchers are gone')).toBeVisible();
  await inspectScreen('game-vouchers-gone');

  await phone.launch('game', { email: winner.email });
  await phone.tap('Play');
  await expect(phone.getText('Come back tomorrow')).toBeVisible();
  await inspectScreen('game-limit');

  await setUpTestGame(server, { isEnabled: false });
  await phone.launch('game', { email: (await createTestMember(server)).email });
  await expect(phone.getText('The stall is closed')).toBeVisible();
  await inspectScreen('game-closed');
});

test('the game’s page with reduced motion', async ({ page, server }) => {
  await setUpTestGame(server);
  const member = await createTestMember(server);
  const { ticket } = (await member.call(gameRoutes.createSession)).body;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/api${buildGamePagePath({ ticket, colorScheme: 'dark', fontScale: '1' })}`);

  await page.getByRole('button', { name: 'Open all' }).click();

  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  await expectAccessiblePage(page, 'game-page');
});
