import { DAY_MS } from '@punnet/domain/calendar';
import { createTestMember } from '@punnet/server/test/factories';
import { postTestReceipt } from '@punnet/server/test/saleFactories';

import { expect, test } from '../support/fixtures';
import { waitForStoredCollection } from '../support/storedCollections';

const LATEST_DEMO_RECEIPT = /Tuesday 5 January/;

test('a posted receipt appears on My Card, and its linked line opens the tips page', async ({
  phone,
  server,
  till,
}) => {
  const member = await createTestMember(server);
  await phone.launch('card', { email: member.email });
  await phone.getQrCode().waitFor();

  await postTestReceipt(till, member, {
    lines: [
      {
        code: '2206104003024',
        qty: 0.922,
        unit: 'kg',
        unitCents: 2290,
        savedCents: 69,
        amountCents: 2042,
      },
    ],
  });
  await expect(phone.getText('480 points to your next €5 voucher')).toBeVisible();
  await phone.tap(/^New receipt, €20.42/);

  const line = phone.getButton(/^Emmental de Savoie, 0.922/);
  await expect(line).toContainText('0.922 kg × €22.90');
  await expect(line).toContainText('Saved €0.69');
  await expect(line).toContainText('€20.42');
  await line.click();

  await expect(phone.getText('Our tip')).toBeVisible();
  await expect(phone.getText('Bought today for €20.42 · best by about 27 January')).toBeVisible();
});

test('an unopened receipt and its tips open offline, without food that has spoiled since', async ({
  phone,
  page,
}) => {
  await phone.launch('card');
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('T03-20270105-1812')),
  );
  await waitForStoredCollection(phone, 'products');

  await phone.setDevice({ network: 'offline' });
  await phone.openLink('receipts');
  // After the restart, so that no response in flight carries the server's new time.
  await phone.advanceClock(DAY_MS);
  await phone.tap(LATEST_DEMO_RECEIPT);

  await expect(phone.getButton('Rib-eye steak, 1 day left')).toBeVisible();
  await expect(phone.getButton('King prawns, Use today')).toBeHidden();
  await phone.tap(/^Clementines, 1.240 kg/);
  await expect(phone.getText('Our tip')).toBeVisible();
});

test('a receipt is shared as a PDF', async ({ phone }) => {
  await phone.launch('receipts');
  await phone.tap(LATEST_DEMO_RECEIPT);

  await phone.tap('Share as a PDF');

  await expect.poll(async () => (await phone.getDevice()).sharedFile).not.toBeNull();
  const { sharedFile } = await phone.getDevice();
  expect(sharedFile.fileName).toBe('punnet-receipt-2027-01-05.pdf');
  expect(atob(sharedFile.base64)).toMatch(/^%PDF-.*%%EOF\n$/s);
});
