import { expect, test } from '../support/tour';

test('Offers', async ({ phone, inspectScreen }) => {
  await phone.launch('offers');
  await expect(phone.getButton(/usually/).first()).toBeVisible();
  await inspectScreen('offers');

  await phone
    .getButton(/usually/)
    .first()
    .click();
  await inspectScreen('offer');

  await phone.tap('Back');
  await phone.page.getByRole('tab', { name: 'Fish' }).click();
  await expect(phone.getButton(/^Scallops/)).toBeVisible();
  await expect(phone.getButton(/^Leeks/)).toBeHidden();
  await inspectScreen('offers-department');

  await phone.tap(/Change store/);
  await expect(phone.page.getByRole('radio').first()).toBeVisible();
  await inspectScreen('store-picker');
});

test('Offers without data', async ({ phone, inspectScreen }) => {
  await phone.launch('offers', { network: 'hanging' });
  await expect(phone.page.getByRole('progressbar').first()).toBeVisible();
  await inspectScreen('offers-loading');

  await phone.launch('offers', { network: 'offline' });
  await expect(phone.getButton('Retry')).toBeVisible();
  await inspectScreen('offers-offline');
});
