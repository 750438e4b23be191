import { getDemoId } from '@punnet/dev/demo/demoIds';
import { createTestOffer } from '@punnet/server/test/factories';

import { expect, test } from '../support/fixtures';

test('with location denied, a postcode search returns the nearest stores', async ({ phone }) => {
  await phone.launch('stores', { email: null, locationPermission: 'denied' });
  await expect(phone.getText(/Search by postcode or city instead/)).toBeVisible();

  await phone.fill('Postcode or city', '06000');

  await expect(phone.getText('Nearest to Nice (06000)')).toBeVisible();
  await expect(phone.getButton(/^Marseille Vieux-Port.* 160\skm/)).toBeInViewport();
});

test("a member opens another store's offer, then makes it their store", async ({
  phone,
  server,
}) => {
  const storeId = getDemoId('store', 'PAR1');
  await createTestOffer(server, { title: 'Paris only', priceCents: 100, storeIds: [storeId] });
  await phone.launch(`stores/${storeId}`);

  await phone.tap(/^Paris only/);
  await expect(phone.getText('You save per kg')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Make this my store');
  await expect(phone.getText('My store')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Offers');

  await expect(phone.getButton('Paris Bastille. Change store')).toBeVisible();
});
