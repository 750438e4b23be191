import { createTestMember, createTestOffer } from '@punnet/server/test/factories';

import { expect, test } from '../support/fixtures';

// The largest discount comes first in the grid, so these offers need no scrolling.
const TOP_DISCOUNT = { priceCents: 100, regularPriceCents: 400 };

test('an offer that ended yesterday is not listed', async ({ phone, server }) => {
  await createTestOffer(server, {
    ...TOP_DISCOUNT,
    title: 'Ended yesterday',
    validTo: '2027-01-05',
  });
  await createTestOffer(server, { ...TOP_DISCOUNT, title: 'Ends today', validTo: '2027-01-06' });

  await phone.launch('offers');

  await expect(phone.getText('Ends today')).toBeVisible();
  await expect(phone.getText('Ended yesterday')).toBeHidden();
});

test("the week turns at midnight in the store's zone, offline and with the screen open", async ({
  phone,
  server,
}) => {
  await createTestOffer(server, { ...TOP_DISCOUNT, title: 'This week' });
  await createTestOffer(server, {
    ...TOP_DISCOUNT,
    title: 'Next week',
    validFrom: '2027-01-11',
    validTo: '2027-01-17',
  });
  await phone.launch('offers');
  await expect(phone.getText('This week')).toBeVisible();
  await phone.setDevice({ network: 'offline' });

  await phone.moveClockTo('2027-01-10T23:59:58+01:00');

  await expect(phone.getText('Next week')).toBeVisible();
  await expect(phone.getText('This week')).toBeHidden();
});

test('the detail shows prices, unit, origin, discount and validity', async ({ phone, server }) => {
  await createTestOffer(server, { ...TOP_DISCOUNT, title: 'Leafy clementines' });
  await phone.launch('offers');

  await phone.tap(/^Leafy clementines/);

  for (const text of [
    '€1.00',
    '€4.00',
    'per kg',
    'Corsica',
    '−75%',
    'Monday 4 January to Sunday 10 January',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test('a member without a store chooses one on the Offers screen', async ({
  phone,
  page,
  server,
}) => {
  const { email } = await createTestMember(server);
  await phone.launch('offers', { email });

  await phone.tap('Choose my store');
  await page.getByRole('radio', { name: /^Lyon Croix-Rousse/ }).click();

  await expect(phone.getButton('Lyon Croix-Rousse. Change store')).toBeVisible();
  await expect(phone.getButton(/usually/).first()).toBeVisible();
});

test('the store is the nearest by position before the nearest by postcode', async ({
  phone,
  server,
}) => {
  const { email } = await createTestMember(server, { postcode: '69004' });

  await phone.launch('offers', {
    email,
    locationPermission: 'granted',
    position: { lat: 48.86, lng: 2.35 },
  });

  await expect(phone.getButton(/^Paris .*Change store/)).toBeVisible();
});

test('a member goes back from a favourite store to the nearest one', async ({ phone }) => {
  await phone.launch('offers', {
    locationPermission: 'granted',
    position: { lat: 48.86, lng: 2.35 },
  });
  await phone.tap('Lyon Croix-Rousse. Change store');

  await phone.tap('Always use my nearest store');

  await expect(phone.getButton(/^Paris .*Change store/)).toBeVisible();
});

test('a picture that failed to load is requested again on reconnecting', async ({
  phone,
  page,
}) => {
  await page.route('**/*.webp', route => route.abort());
  await phone.launch('offers');
  const placeholder = phone
    .getButton(/usually/)
    .first()
    .locator('svg');
  await expect(placeholder).toBeVisible();
  await phone.setDevice({ network: 'offline' });
  await page.unroute('**/*.webp');

  await phone.setDevice({ network: 'online' });

  await expect(placeholder).toBeHidden();
});
