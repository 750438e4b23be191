import { gameRoutes } from '@punnet/domain/game';
import { createTestMember } from '@punnet/server/test/factories';
import { LOSING_ODDS, setUpTestGame } from '@punnet/server/test/gameFactories';

import { expect, test } from '../support/fixtures';

const GAME_FRAME = 'iframe[title="Lucky crates"]';

test('after three plays, Play says to come back tomorrow and creates no session', async ({
  phone,
  server,
}) => {
  const member = await createTestMember(server);
  await Promise.all([1, 2, 3].map(() => member.call(gameRoutes.createSession)));
  await phone.launch('game', { email: member.email });

  await phone.tap('Play');

  await expect(phone.getText('Come back tomorrow')).toBeVisible();
  expect(await server.context.db.selectFrom('gameSession').select('id').execute()).toHaveLength(3);
});

test('a win leads from Home to a voucher in Rewards', async ({ phone, page, server }) => {
  await setUpTestGame(server);
  const game = page.frameLocator(GAME_FRAME);
  await phone.launch();

  await phone.tap('Lucky crates, 3 plays left');
  await phone.tap('Play');
  await game.getByRole('button', { name: 'Open all' }).click();
  await game.getByRole('button', { name: 'See my voucher' }).click();
  await expect(phone.getText('You won!')).toBeVisible();
  await phone.tap('Done');

  await expect(phone.getButton('Lucky crates, 2 plays left')).toBeVisible();
  await phone.tap(/^Rewards/);
  await expect(phone.getButton('€2 voucher, Expires 20 January')).toBeVisible();
});

test('the crates can be opened with the keyboard alone', async ({ phone, page, server }) => {
  await setUpTestGame(server, LOSING_ODDS);
  const game = page.frameLocator(GAME_FRAME);
  await phone.launch('game');
  await phone.tap('Play');
  await game.getByRole('button', { name: 'Open crate 1' }).focus();

  for (let crateNumber = 1; crateNumber <= 9; crateNumber += 1) {
    await page.keyboard.press('Enter');
    await expect(game.getByRole('button', { name: `Crate ${crateNumber}: ` })).toBeFocused();
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');

  await expect(phone.getText('Not this time')).toBeVisible();
});

test('a lost reply costs no play, even after a restart', async ({ phone, page }) => {
  await page.route(
    '**/games/sessions',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.launch('game');
  await phone.tap('Play');
  await expect(phone.getButton('Retry')).toBeVisible();

  await phone.openLink('game');
  await phone.tap('Play');
  await phone.tap('Show my result');

  await expect(phone.getText(/^2\s*plays left$/)).toBeVisible();
});
