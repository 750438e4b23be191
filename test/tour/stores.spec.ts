import { getDemoId } from '@punnet/dev/demo/demoIds';

import { expect, test } from '../support/tour';

test('finding a store', async ({ phone, inspectScreen }) => {
  await phone.launch('stores');
  await expect(phone.getButton(/^Bordeaux.*Open until \d\d:\d\d/)).toBeVisible();
  await inspectScreen('stores');

  await phone.tap('Use my location');
  await expect(phone.getText('Nearest to you')).toBeVisible();
  await phone.tap(/^Lyon Jean Macé.*km/);
  await inspectScreen('store');
  await phone
    .getButton(/usually/)
    .first()
    .scrollIntoViewIfNeeded();
  await inspectScreen('store-offers');

  await phone.tap('Back');
  await phone.fill('Postcode or city', 'st denis');
  await phone.tap('Saint-Denis (11310)');
  await expect(phone.getText('Nearest to Saint-Denis (11310)')).toBeVisible();
  await inspectScreen('stores-search');

  await phone.fill('Postcode or city', 'Atlantis');
  await expect(phone.getText(/We don’t know “Atlantis”/)).toBeVisible();
  await inspectScreen('stores-unknown-place');

  await phone.setDevice({ network: 'offline' });
  await phone.fill('Postcode or city', 'Nice');
  await expect(phone.getText(/We need a connection/)).toBeVisible();
  await inspectScreen('stores-offline');
});

test('stores for a guest who refused location', async ({ phone, inspectScreen }) => {
  await phone.launch(`stores/${getDemoId('store', 'unknown')}`, {
    email: null,
    locationPermission: 'blocked',
  });
  await expect(phone.getText('We couldn’t find that store')).toBeVisible();
  await inspectScreen('store-missing');

  await phone.tap('See all stores');
  await expect(phone.getButton('Allow location in Settings')).toBeVisible();
  await inspectScreen('stores-location-denied');

  await phone.moveClockTo('2027-01-06T20:00:00+01:00');
  await phone.tap(/^Lille Wazemmes/);
  await expect(phone.getText('Thursday 7 January at 09:00')).toBeVisible();
  await inspectScreen('store-closed');
  await phone.getButton(/^\d+ member offers/).scrollIntoViewIfNeeded();
  await inspectScreen('store-guest');
});
