import { getDemoId } from '@punnet/dev/demo/demoIds';
import { DAY_MS, MINUTE_MS } from '@punnet/domain/calendar';
import { createTestRecipe } from '@punnet/server/test/recipeFactories';

import { expect, test } from '../support/tour';

test('finding a recipe', async ({ phone, server, inspectScreen }) => {
  await phone.launch('kitchen');
  await expect(phone.getButton(/^Banana pancakes/)).toBeVisible();
  await inspectScreen('recipes');

  await phone.fill('Search recipes', 'spaceship');
  await expect(phone.getText('No recipe found')).toBeVisible();
  await inspectScreen('recipes-no-match');

  await phone.openLink(`products/${getDemoId('product', '4562')}`);
  await phone.getButton('Carrot and ginger soup').scrollIntoViewIfNeeded();
  await inspectScreen('recipes-on-product');

  await phone.tap('See all: Recipes with carrots');
  await inspectScreen('recipes-for-product');

  await phone.tap(/^Carrot and ginger soup, Starter/);
  await phone.getButton('Clementines, 2, on offer').scrollIntoViewIfNeeded();
  await inspectScreen('recipe-offer-badge');

  const title = 'Slow-cooked leek, potato and watercress soup with rye crumbs';
  await phone.openLink(`recipes/${await createTestRecipe(server, { title, servings: 12 })}`);
  await expect(phone.getButton('More servings')).toBeDisabled();
  await inspectScreen('recipe-long-title');
});

test('cooking from a receipt', async ({ phone, inspectScreen }) => {
  await phone.launch('receipts');
  await phone.tap(/Tuesday 5 January/);
  await phone.tap(/more recipes from this shop/);
  await inspectScreen('recipes-for-receipt');

  await phone.tap(/Prawn and chard rice/);
  await inspectScreen('recipe');

  await phone.getButton(/missing to list/).scrollIntoViewIfNeeded();
  await inspectScreen('recipe-ingredients');

  await phone.tap('Back');
  await phone.advanceClock(40 * DAY_MS);
  await expect(phone.getButton('Browse all recipes')).toBeVisible();
  await inspectScreen('recipes-for-old-receipt');
});

test('playing a recipe', async ({ phone, inspectScreen }) => {
  await phone.launch(`recipes/${getDemoId('recipe', 'Prawn and chard rice')}`, { email: null });
  await phone.tap('Play');
  await phone.tap('Steps and ingredients');
  await expect(phone.getButton(/^Go to step 3/)).toBeVisible();
  await inspectScreen('recipe-play-overview');

  await phone.tap(/^Go to step 3/);
  await phone.tap('Start timer');
  await inspectScreen('recipe-play');

  await phone.tap('Watch');
  await inspectScreen('recipe-play-video');

  await phone.tap('Next step');
  await phone.tap('Start timer');
  await phone.tap('Back');
  await phone.setDevice({ network: 'offline' });
  await inspectScreen('recipe-play-offline');

  await phone.advanceClock(7 * MINUTE_MS);
  await expect(phone.getText('Time’s up')).toBeVisible();
  await inspectScreen('recipe-timer-finished');
});
