import { expect, test } from '../support/fixtures';
import { waitForStoredCollection } from '../support/storedCollections';

test('a guest finds an unopened product offline, typing no ligature', async ({ phone }) => {
  await phone.launch('home', { email: null });
  await waitForStoredCollection(phone, 'products');
  await phone.setDevice({ network: 'offline' });
  await phone.openLink('kitchen?section=products');

  await phone.fill('Search products', 'boeuf');
  await phone.tap(/^Bœuf haché/);

  await expect(phone.getText('Use up')).toBeVisible();
});
