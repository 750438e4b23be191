import { expect, test } from '../support/fixtures';

test('a guest finds an unopened product offline, typing no ligature', async ({ phone, page }) => {
  await phone.launch('home', { email: null });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('/products/manifest')),
  );
  await phone.setDevice({ network: 'offline' });
  await phone.openLink('kitchen?section=products');

  await phone.fill('Search products', 'boeuf');
  await phone.tap(/^Bœuf haché/);

  await expect(phone.getText('Use up')).toBeVisible();
});
