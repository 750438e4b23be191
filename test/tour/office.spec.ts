import { DEMO_ADMIN_EMAIL, DEMO_STORE_CODE, getDemoId } from '@punnet/dev/demo/demoIds';
import { createTestMember, createTestProduct } from '@punnet/server/test/factories';
import { OFFER_HEADER } from '@punnet/server/test/importFiles';
import { postTestReceipt } from '@punnet/server/test/saleFactories';

import { expect, test } from '../support/office';
import {
  chooseFile,
  clickButton,
  fillFields,
  openMenuItem,
  pickOption,
} from '../support/officeActions';

async function openFirstRecord(office) {
  await office.getByRole('table').getByRole('link').first().click();
  await office.getByRole('button', { name: 'Save' }).waitFor();
}

test('back office: front page and catalogue', async ({ office, inspectOfficePage }) => {
  await office.getByText('To do').waitFor();
  await inspectOfficePage('front-page');

  for (const name of ['Offers', 'Products', 'Stores']) {
    await openMenuItem(office, name);
    await office.getByRole('table').waitFor();
    await inspectOfficePage(name.toLowerCase());
    await openFirstRecord(office);
    await inspectOfficePage(`${name.toLowerCase()}-form`);
  }

  await openMenuItem(office, 'Offers');
  await office.emulateMedia({ colorScheme: 'dark' });
  await clickButton(office, 'New offer');
  await fillFields(office, { 'Offer price': '4,204' });
  await clickButton(office, 'Save');
  await office.getByText('Choose a product.').waitFor();
  await office.setViewportSize({ width: 600, height: 900 });
  await inspectOfficePage('form-errors-dark-narrow');
});

test('back office: imports and tips coverage', async ({
  office,
  server,
  till,
  inspectOfficePage,
}) => {
  await createTestProduct(server, { code: 'A1' });
  await postTestReceipt(till, await createTestMember(server), {
    lines: [{ code: '77', label: 'CHOU KALE BOTTE' }],
  });

  await openMenuItem(office, 'Imports');
  await chooseFile(
    office,
    'week.csv',
    `${OFFER_HEADER}\nA1,Kale,"4,204",5,31/02/2027,2027-03-07,XYZ`,
  );
  await office.getByText('Nothing was imported').waitFor();
  await inspectOfficePage('import-errors');

  await office.getByRole('tab', { name: 'Products' }).click();
  await office.getByText('A new product needs').waitFor();
  await chooseFile(
    office,
    'prices.csv',
    'code;name;department;unit;price;buyer\nA1;;;;4,50;Jo\nA2;Kale;produce;bunch;1,90;Jo',
  );
  await office.getByText('Ready to import').waitFor();
  await inspectOfficePage('import-preview');

  await openMenuItem(office, 'Tips coverage');
  const line = office.getByRole('row', { name: 'CHOU KALE BOTTE' });
  await line.waitFor();
  await inspectOfficePage('coverage');
  await line.getByRole('button').click();
  await pickOption(office, 'Product', 'Leeks');
  await inspectOfficePage('coverage-link');
  await clickButton(office, 'Link');
  await expect(office.getByText('CHOU KALE BOTTE')).toHaveCount(0);
});

test('back office: signing in and administration', async ({
  office,
  server,
  inspectOfficePage,
}) => {
  await clickButton(office, 'Sign out');
  await fillFields(office, { 'E-mail address': DEMO_ADMIN_EMAIL });
  await inspectOfficePage('sign-in');
  await clickButton(office, 'Send me a code');
  await fillFields(office, {
    'Six-digit code': await server.inbox.takeSignInCode(DEMO_ADMIN_EMAIL),
  });
  await inspectOfficePage('sign-in-code');
  await clickButton(office, 'Sign in');

  await openMenuItem(office, 'Staff');
  await clickButton(office, 'Add someone');
  await fillFields(office, { 'E-mail address': 'noor@example.com' });
  await inspectOfficePage('staff-form');
  await clickButton(office, 'Save');
  await office.getByRole('link', { name: 'noor@example.com' }).waitFor();
  await inspectOfficePage('staff');

  await openMenuItem(office, 'Till keys');
  await office.getByText('No till keys yet').waitFor();
  await inspectOfficePage('till-keys-empty');
  await clickButton(office, 'New key');
  await pickOption(office, 'Store', 'Lyon Croix-Rousse');
  await clickButton(office, 'Create key');
  await expect(office.getByRole('textbox', { name: 'Till key' })).toHaveValue(/^till_/);
  await inspectOfficePage('till-key-created');
  await clickButton(office, 'I’ve copied it');
  await inspectOfficePage('till-keys');
  await clickButton(office, 'Revoke');
  await clickButton(office, 'Revoke key');

  await openMenuItem(office, 'Change log');
  await office.getByText('Revoked the till key').waitFor();
  await inspectOfficePage('change-log');
});

test('back office: a conflicting edit', async ({ office, server, inspectOfficePage }) => {
  await office.goto(`/office/#/stores/${getDemoId('store', DEMO_STORE_CODE)}`);
  await fillFields(office, { Name: 'Lyon Plateau' });
  await server.context.db
    .updateTable('store')
    .set({ notices: ['New oven'] })
    .execute();
  await clickButton(office, 'Save');
  await expect(office.getByRole('link', { name: 'See their version' })).toBeVisible();
  await inspectOfficePage('conflict');
});
