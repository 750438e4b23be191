import { getDemoId } from '@punnet/dev/demo/demoIds';
import { MINUTE_MS } from '@punnet/domain/calendar';

import { expect, test } from '../support/fixtures';
import { waitForStoredCollection } from '../support/storedCollections';

const PRAWN_RICE_LINK = `recipes/${getDemoId('recipe', 'Prawn and chard rice')}`;

test('a recipe for 4 set to 6 adds each ingredient once, times 1.5', async ({ phone, page }) => {
  await phone.launch(`recipes/${getDemoId('recipe', 'Banana pancakes')}`, { email: null });
  await phone.tap('More servings');
  await phone.tap('More servings');

  await phone.tap('Add ingredients to list');

  await phone.tap('Back');
  await phone.openTab('List');
  // The recipe lists 20 g of butter in each of two steps.
  const expectedItems = [
    'Bananas, 3',
    'Eggs, 3',
    'Milk, 300 ml',
    'Plain flour, 300 g',
    'Baking powder, 3 tsp',
    'Butter, 60 g',
    'Honey, 6 tbsp',
  ];
  await expect(page.getByRole('checkbox')).toHaveCount(expectedItems.length);
  for (const item of expectedItems) {
    await expect(phone.getButton(`Edit ${item}, Banana pancakes`)).toBeVisible();
  }
});

test('a 7-minute timer has 2:00 left after a step change and 5 minutes locked', async ({
  phone,
  page,
}) => {
  await phone.launch(PRAWN_RICE_LINK);
  await waitForStoredCollection(phone, 'recipes');
  // After an offline restart, no response is in flight to correct the frozen clock.
  await phone.setDevice({ network: 'offline' });
  await phone.openLink(PRAWN_RICE_LINK);
  await phone.tap('Play');
  await phone.tap('Next step');
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await phone.tap('Start timer');
  await phone.tap('Next step');

  await phone.setDevice({ isForeground: false });
  await page.clock.setFixedTime(startTime + 5 * MINUTE_MS);
  await phone.setDevice({ isForeground: true });

  await expect(phone.getButton('Step 2 · Soften, 2:00')).toBeVisible();
});

test('the web view loads the step video from the server', async ({ phone, page }) => {
  await phone.launch(PRAWN_RICE_LINK);
  await phone.tap('Play');
  await phone.tap('Steps and ingredients');
  await phone.tap(/^Go to step 3/);
  const videoResponse = page.waitForResponse('**/media/files/video-*.mp4');

  await phone.tap('Watch');

  expect((await videoResponse).status()).toBe(206);
  await expect(page.frameLocator('iframe').locator('video')).toBeVisible();
});

test('a guest finds and plays an unopened recipe offline', async ({ phone }) => {
  await phone.launch('list', { email: null });
  await waitForStoredCollection(phone, 'recipes');
  await phone.setDevice({ network: 'offline' });
  await phone.openLink('kitchen');

  await phone.openTab('Desserts');
  await phone.fill('Search recipes', 'creme');
  await phone.tap(/^Crème caramel/);
  await phone.tap('Play');

  await expect(phone.getText('120 g caster sugar')).toBeVisible();
});

test('cooking from a receipt adds only the missing ingredients', async ({ phone, page }) => {
  await phone.launch('receipts');
  await phone.tap(/Tuesday 5 January/);
  await phone.tap(/^Cook from this shop, Prawn and chard rice, You bought 5 of 9/);

  await phone.tap('Add 4 missing to list');

  await phone.openLink('list');
  for (const name of ['Olive oil', 'Smoked paprika', 'Fish stock']) {
    await expect(page.getByRole('checkbox', { name })).toBeVisible();
  }
  await expect(page.getByRole('checkbox', { name: /prawns|Onions|Garlic/ })).toHaveCount(0);
});

test('a recipe cannot be set to fewer than one serving', async ({ phone }) => {
  await phone.launch(`recipes/${getDemoId('recipe', 'Banana pancakes')}`, { email: null });

  await phone.getButton('Fewer servings').click({ clickCount: 3 });

  await expect(phone.getText('1 serving')).toBeVisible();
  await expect(phone.getButton('Fewer servings')).toBeDisabled();
});
