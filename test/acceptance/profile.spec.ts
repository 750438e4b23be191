import { DEMO_MEMBER_EMAIL } from '@punnet/dev/demo/demoIds';
import { memberRoutes } from '@punnet/domain/members';
import { createTestMember } from '@punnet/server/test/factories';

import { expect, test } from '../support/fixtures';

test('deleting the account signs out, wipes the phone and revokes the session', async ({
  phone,
  page,
  server,
}) => {
  const member = await createTestMember(server);
  const accountRequest = page.waitForRequest('**/api/account');
  await phone.launch('list', { email: member.email });
  const { authorization } = (await accountRequest).headers();
  await phone.fill('Add an item', 'Birthday candles');
  await phone.tap('Add');
  await expect(page.getByRole('checkbox', { name: 'Birthday candles' })).toBeVisible();

  await phone.tap('Profile');
  await phone.tap('Delete my account and data');
  await expect(phone.getText('Before you go')).toBeVisible();
  await phone.tap('Delete my account and data');
  await phone.tap('Yes, delete it');

  await expect(phone.getText('Your account is deleted.')).toBeVisible();
  await phone.openTab('Card');
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.openTab('List');
  await expect(phone.getText('Your list is empty')).toBeVisible();
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  for (const value of ['Birthday candles', member.email, member.memberId, member.cardNumber]) {
    expect(storage.includes(value), `${value} is still stored`).toBe(false);
  }
  const response = await member.call(memberRoutes.getAccount, { headers: { authorization } });
  expect(response.status).toBe(401);
});

test('"Download my data" shares a JSON file', async ({ phone }) => {
  await phone.launch('profile');

  await phone.tap('Download my data');

  await expect
    .poll(() => phone.getDevice())
    .toMatchObject({ sharedFile: { fileName: 'punnet-data.json' } });
  const { sharedFile } = await phone.getDevice();
  expect(JSON.parse(Buffer.from(sharedFile.base64, 'base64').toString())).toMatchObject({
    profile: { email: DEMO_MEMBER_EMAIL, favouriteStoreName: 'Lyon Croix-Rousse' },
  });
});

test("the workbench's push message opens the screen that it is about", async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Phone"]');
  await page.getByRole('button', { name: 'Sign in the demo member' }).click();
  await app.getByRole('button', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'New offers' }).click();

  await expect(app.getByRole('tab', { name: 'Offers', selected: true })).toBeVisible();
});
