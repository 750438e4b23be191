import { createUnsubscribeUrl } from '@punnet/server/members/unsubscribeLink';
import { createTestMember } from '@punnet/server/test/factories';

import { expectAccessiblePage } from '../support/accessibility';
import { expect, SCREENSHOT_DIRECTORY, test } from '../support/tour';

const LONG_NAME = 'Marie-Charlotte Anastasia Wilhelmina de la Tour du Pin Gouve';

test('Profile', async ({ phone, inspectScreen }) => {
  await phone.launch('profile');
  await expect(phone.getButton('My store, Lyon Croix-Rousse')).toBeVisible();
  await inspectScreen('profile');

  await phone.tap('Edit profile');
  await phone.fill('First name', '');
  await phone.tap('Save');
  await expect(phone.getText('Enter your first name.')).toBeVisible();
  await inspectScreen('profile-edit');
  await phone.tap('Back');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await inspectScreen('profile-edit-discard');
  await phone.tap('Discard');

  await phone.getText(/^Member since/).scrollIntoViewIfNeeded();
  await inspectScreen('profile-settings');
  await phone.tap(/^Appearance/);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await inspectScreen('profile-appearance');
  await phone.tap('Close');

  await phone.tap('Privacy notice');
  await inspectScreen('privacy-notice');
  await phone.tap('Back');

  await phone.tap('Delete my account and data');
  await inspectScreen('delete-account');
  await phone.tap('Delete my account and data');
  await phone.setDevice({ network: 'offline' });
  await phone.tap('Yes, delete it');
  await expect(phone.getText(/We can’t reach Punnet/)).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await inspectScreen('delete-account-offline');
  await phone.setDevice({ network: 'online' });
  await phone.tap('Keep my account');
  await phone.tap('Back');

  await phone.tap('Edit profile');
  await phone.fill('First name', LONG_NAME);
  await phone.tap('Save');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await inspectScreen('profile-long-name');

  await phone.tap('Sign out');
  await expect(phone.getText('You’re browsing as a guest')).toBeVisible();
  await inspectScreen('profile-guest');
});

test('the web pages for unsubscribing and deleting', async ({ page, server }, { project }) => {
  async function inspectPage(name: string, heading: string) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    if (project.name === 'screenshots') {
      await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });
    } else {
      await expectAccessiblePage(page, name);
    }
  }
  const { email, memberId } = await createTestMember(server, { marketingConsent: true });
  const settings = { ...server.context.settings, publicUrl: server.apiUrl };

  await page.goto(createUnsubscribeUrl(settings, memberId));
  await inspectPage('web-unsubscribe', 'Stop news and offers?');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await inspectPage('web-unsubscribed', 'You’re unsubscribed');

  await page.goto(`${server.apiUrl}/delete-account`);
  await inspectPage('web-delete-account', 'Delete your account');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await inspectPage('web-delete-account-code', 'Check your e-mail');
  await page.getByLabel('Six-digit code').fill(await server.inbox.takeSignInCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await inspectPage('web-account-deleted', 'Your account is deleted');
});
