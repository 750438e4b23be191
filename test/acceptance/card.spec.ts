import { DAY_MS, HOUR_MS } from '@punnet/domain/calendar';
import { formatCardNumber } from '@punnet/domain/card';
import { tillRoutes } from '@punnet/domain/till';

import { expect, test } from '../support/fixtures';

async function getScanStatus(till, token) {
  return (await till.call(tillRoutes.validateCard, { body: { token } })).status;
}

test('the QR code changes after 61 s and the old token is refused', async ({
  phone,
  page,
  till,
}) => {
  await page.clock.install();
  await phone.launch('card');
  const oldToken = await phone.readQrCode();

  await Promise.all([page.waitForResponse('**/card/token'), page.clock.fastForward(61_000)]);

  const newToken = await phone.readQrCode();
  expect(newToken).not.toBe(oldToken);
  expect(await getScanStatus(till, oldToken)).toBe(422);
  expect(await getScanStatus(till, newToken)).toBe(200);
});

test('a token cached 2 h ago is shown offline with a notice', async ({ phone, till }) => {
  await phone.launch('card');
  const cachedToken = await phone.readQrCode();

  await phone.setDevice({ network: 'offline' });
  await phone.advanceClock(2 * HOUR_MS);
  await phone.openLink('card');

  expect(await phone.readQrCode()).toBe(cachedToken);
  await expect(phone.getText(/You’re offline/)).toBeVisible();
  expect(await getScanStatus(till, cachedToken)).toBe(200);
});

test('after 24 h offline the number replaces the QR code', async ({ phone }) => {
  await phone.launch('card');
  const [cardNumber] = (await phone.readQrCode()).split('-');

  await phone.setDevice({ network: 'offline' });
  await phone.advanceClock(DAY_MS + HOUR_MS);

  await expect(phone.getText(/It still earns points/)).toBeVisible();
  await expect(phone.getText(formatCardNumber(cardNumber))).toBeVisible();
  await expect(phone.getQrCode()).toBeHidden();
});

test('a cold start shows a scannable code before any hanging request times out', async ({
  phone,
  till,
}) => {
  await phone.launch('card');
  await phone.getQrCode().waitFor();

  await phone.setDevice({ network: 'hanging' });
  await phone.openLink('card');

  await expect(phone.getQrCode()).toBeVisible({ timeout: 8000 });
  expect(await getScanStatus(till, await phone.readQrCode())).toBe(200);
});

test('the exact token is decoded in dark mode at 320 points wide', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const tokenResponse = page.waitForResponse('**/card/token');
  await phone.launch('card', { colorScheme: 'dark' });

  const { token } = await (await tokenResponse).json();

  expect(await phone.readQrCode()).toBe(token);
});
