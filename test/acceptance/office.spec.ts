import { DEMO_ADMIN_EMAIL, DEMO_STORE_CODE, getDemoId } from '@punnet/dev/demo/demoIds';
import { officeMediaRoutes } from '@punnet/domain/office';

import { expect, test } from '../support/office';
import { clickButton, fillFields, openMenuItem } from '../support/officeActions';

test('the workbench opens the back office as the demo admin', async ({ page }) => {
  await page.goto('/');
  const popup = page.waitForEvent('popup');

  await clickButton(page, 'Open the back office as the demo admin');

  await expect((await popup).getByText(DEMO_ADMIN_EMAIL)).toBeAttached();
});

test('a form asks before typed text is lost', async ({ office }) => {
  await office.goto('/office/#/products/create');
  await fillFields(office, { Name: 'Quinces' });
  const confirmation = office.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await openMenuItem(office, 'Stores');
  await confirmation;

  await expect(office.getByLabel('Name')).toHaveValue('Quinces');
});

test("the server's refusal shows beside its field", async ({ office }) => {
  await openMenuItem(office, 'Stores');
  await office
    .getByRole('link', { name: /^Paris/ })
    .first()
    .click();

  await fillFields(office, { Code: DEMO_STORE_CODE });
  await clickButton(office, 'Save');

  await expect(office.getByLabel('Code', { exact: true })).toHaveAccessibleDescription(
    'Another store has this code.',
  );
});

test("an editor's menu has no admin pages", async ({ office, server }) => {
  await server.context.db.updateTable('staff').set({ role: 'editor' }).execute();

  await office.reload();

  await expect(office.getByRole('link', { name: 'Products' })).toBeVisible();
  await expect(office.getByRole('link', { name: /Staff|Till keys|Members/ })).toHaveCount(0);
});

test('a form keeps its text when the session has ended', async ({ office, server }) => {
  await office.goto('/office/#/staff/create');
  await fillFields(office, { 'E-mail address': 'noor@example.com' });
  await server.context.db.deleteFrom('staffSession').execute();

  await clickButton(office, 'Save');

  await expect(office.getByRole('link', { name: 'Sign in again' })).toBeVisible();
  await expect(office.getByLabel('E-mail address')).toHaveValue('noor@example.com');
});

test('a form still asks before typed text is lost after a failed save', async ({ office }) => {
  await office.goto('/office/#/staff/create');
  await fillFields(office, { 'E-mail address': 'noor@example.com' });
  await office.route('**/office/api/staff', route => route.abort());
  await clickButton(office, 'Save');
  await expect(office.getByText(/couldn’t reach the server/)).toBeVisible();
  const confirmation = office.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await openMenuItem(office, 'Stores');
  await confirmation;

  await expect(office.getByLabel('E-mail address')).toHaveValue('noor@example.com');
});

test('a form cannot be saved during an upload', async ({ office }) => {
  await office.goto('/office/#/products/create');
  await fillFields(office, { Name: 'Quinces' });
  await office.route(`**${officeMediaRoutes.uploadPicture.path}`, () => {});

  await office
    .locator('input[type=file]')
    .setInputFiles({ name: 'quinces.png', mimeType: 'image/png', buffer: Buffer.alloc(1) });

  await expect(office.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("replacing another editor's change takes a confirmation", async ({ office, server }) => {
  const storeId = getDemoId('store', DEMO_STORE_CODE);
  await office.goto(`/office/#/stores/${storeId}`);
  await fillFields(office, { Name: 'Lyon Plateau' });
  await server.context.db
    .updateTable('store')
    .set({ name: 'Lyon Nord' })
    .where('id', '=', storeId)
    .execute();

  await clickButton(office, 'Save');
  await clickButton(office, 'Replace it with mine');

  await expect(office.getByRole('link', { name: 'Lyon Plateau' })).toBeVisible();
});
