import { expect, test } from '../support/fixtures';
import { waitForStoredCollection } from '../support/storedCollections';
import { createTestMember } from '@punnet/server/test/factories';

test('a guest finds an unopened product offline, typing no ligature', async ({ phone }) => {
  await phone.launch('home', { email: null });
  await waitForStoredCollection(phone, 'products');
  await phone.setDevice({ network: 'offline' });
  await phone.openLink('kitchen?section=products');

  await phone.fill('Search products', 'boeuf');
  await phone.tap(/^Bœuf haché/);

  await expect(phone.getText('Use up')).toBeVisible();
});

test('a favourite comes first among the products', async ({ phone, server }) => {
  await phone.launch('kitchen?section=products', { email: (await createTestMember(server)).email });
  const tiles = phone.getButton(/ · /);
  await phone.fill('Search products', 'leeks');
  await expect(tiles).toHaveCount(1);
  await phone.tap(/^Leeks/);
  await phone.tap('Add to favourites');
  await phone.tap('Back');
  // A recycled list's order on screen differs from that of its elements.
  const { x, y } = await tiles.boundingBox();

  await phone.tap('Clear search');

  await expect(tiles.nth(3)).toBeVisible();
  await expect(phone.getButton(/^Leeks/)).toContainText('Favourite');
  await expect.poll(() => phone.getButton(/^Leeks/).boundingBox()).toMatchObject({ x, y });
});
