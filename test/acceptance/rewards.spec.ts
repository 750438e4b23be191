import { expect, test } from '../support/fixtures';

test('a whole sale runs from the scan to a spent voucher and a refund', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Phone"]');
  const till = page.getByRole('region', { name: 'Till' });
  await page.getByRole('button', { name: 'Sign in the demo member' }).click();
  await app.getByRole('tab', { name: 'Card' }).click();
  await app.getByRole('img', { name: 'QR code' }).waitFor();

  await till.getByRole('button', { name: 'Scan the code on screen' }).click();
  await till.getByLabel('Product').selectOption({ label: 'Cherries, €8.90' });
  await till.getByLabel('Weight, kg').fill('1.5');
  await till.getByRole('button', { name: 'Add' }).click();
  await till.getByRole('button', { name: 'Pay €8.35' }).click();
  await expect(app.getByRole('button', { name: 'New receipt, €8.35' })).toBeVisible();

  await app.getByRole('button', { name: /^Rewards/ }).click();
  await app.getByRole('tab', { name: 'Used' }).click();
  await expect(app.getByRole('button', { name: '€5 voucher, Used 6 January 2027' })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();

  await till.getByRole('button', { name: 'Refund this sale' }).click();
  await expect(app.getByRole('button', { name: 'New receipt, €8.35 back' })).toBeVisible();
  await app.getByRole('button', { name: /^Rewards/ }).click();
  await expect(app.getByRole('button', { name: /^€5 voucher.*Expires/ })).toBeVisible();
});
