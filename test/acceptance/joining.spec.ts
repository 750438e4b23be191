import { DEMO_MEMBER_EMAIL } from '@punnet/dev/demo/demoIds';

import { expect, test } from '../support/fixtures';

test('a new user signs up and has a QR code and 0 points', async ({ phone, page, server }) => {
  await phone.launch('', { email: null });
  await phone.tap('Next');
  await expect(phone.getText('New member prices every Monday')).toBeVisible();
  await phone.tap('Next');
  await phone.tap('Get started');
  await phone.tap('Create account');
  await phone.fill('E-mail', ' Ana@Example.com ');
  await phone.fill('First name', 'Ana');
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await phone.tap('Send my code');
  await phone.fill('Six-digit code', await server.inbox.takeSignInCode('ana@example.com'));

  await expect(phone.getText('Hello, Ana')).toBeVisible();
  await phone.openTab('Card');
  expect(await phone.readQrCode()).toMatch(/^\d{13}-[A-Z0-9]+$/);
  await expect(phone.getText('0')).toBeVisible();
});

test('signing in with an unknown address leads to sign-up with the same code', async ({
  phone,
  page,
  server,
}) => {
  await phone.launch('', { email: null });
  await phone.tap('Skip');
  await phone.tap('Sign in');
  await phone.fill('E-mail', 'ana@example.com');
  await phone.tap('Send my code');
  await phone.fill('Six-digit code', await server.inbox.takeSignInCode('ana@example.com'));
  await phone.fill('First name', 'Ana');
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await phone.tap('Create account');

  await expect(phone.getText('Hello, Ana')).toBeVisible();
});

test("a guest returns to the members' screen after signing in", async ({ phone, server }) => {
  await phone.launch('', { email: null });
  await phone.tap('Skip');
  await phone.tap('Continue as guest');
  await phone.openTab('Card');
  await phone.tap('Sign in');
  await phone.fill('E-mail', DEMO_MEMBER_EMAIL);
  await phone.tap('Send my code');
  await phone.fill('Six-digit code', await server.inbox.takeSignInCode(DEMO_MEMBER_EMAIL));

  await expect(phone.getQrCode()).toBeVisible();
});

test('the workbench signs in the demo member and its till scans the screen', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Phone"]');

  await page.getByRole('button', { name: 'Sign in the demo member' }).click();
  await app.getByRole('tab', { name: 'Card' }).click();
  await app.getByRole('img', { name: 'QR code' }).waitFor();
  await page.getByRole('button', { name: 'Scan the code on screen' }).click();

  await expect(page.getByRole('region', { name: 'Till' })).toContainText('Camille');
});
