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
  await phone.fill('Search products', 'leeks');
  await phone.tap(/^Leeks/);
  await phone.tap('Add to favourites');
  await phone.tap('Back');

  await phone.tap('Clear search');

  await expect(phone.getButton(/ · /).nth(3)).toBeVisible();
  await expect(phone.getButton(/^Leeks/)).toBeInViewport();
  await expect(phone.getButton(/^Leeks/)).toContainText('Favourite');
});
