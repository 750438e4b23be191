import { createTestMember } from '@punnet/server/test/factories';
import { postTestReceipt } from '@punnet/server/test/saleFactories';

import { expect, test } from '../support/tour';

test('receipts and Use first', async ({ phone, inspectScreen }) => {
  await phone.launch('receipts');
  await expect(phone.getText('Spent in January')).toBeVisible();
  await inspectScreen('receipts');

  await phone.tap('By department');
  await inspectScreen('receipts-departments');

  await phone.fill('Product or store', 'caviar');
  await expect(phone.getText('No receipt found')).toBeVisible();
  await inspectScreen('receipts-no-match');

  await phone.fill('Product or store', 'prawns');
  await phone.tap(/Tuesday 5 January/);
  await expect(phone.getButton('King prawns, Use today')).toBeVisible();
  await inspectScreen('receipt');

  await phone.tap('King prawns, Use today');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await inspectScreen('use-first-sheet');

  await phone.tap('Mark as used');
  await phone.tap('Undo');
  await phone.tap('King prawns, Use today');
  await phone.tap('Mark as frozen');
  await phone.tap('See all: Use first');
  await expect(phone.getButton('Mark as used: Rib-eye steak')).toBeVisible();
  await inspectScreen('use-first');

  await phone.openTab('Used or frozen');
  await expect(phone.getButton(/^King prawns, Frozen/)).toBeVisible();
  await inspectScreen('use-first-marked');
});

test("a guest's and a new member's receipts", async ({ phone, server, till, inspectScreen }) => {
  await phone.launch('receipts', { email: null });
  await expect(phone.getButton('Sign in')).toBeVisible();
  await inspectScreen('receipts-guest');

  const member = await createTestMember(server);
  await phone.launch('receipts', { email: member.email });
  await expect(phone.getText('Scan your card at checkout')).toBeVisible();
  await inspectScreen('receipts-empty');

  await phone.tap('Show my card');
  await postTestReceipt(till, member, {
    lines: [
      { code: '6105', qty: 0.25, unit: 'kg', unitCents: 2600, amountCents: -650 },
      { code: '5101', savedCents: 158, amountCents: 632 },
      { code: '90417', qty: 2, amountCents: 180 },
      { kind: 'discount', label: 'REMISE 10%', amountCents: -18 },
      { kind: 'deposit', label: 'RETOUR CONSIGNE', amountCents: -250 },
    ],
  });
  await expect(phone.getButton(/^New receipt/)).toBeVisible();
  await inspectScreen('card-new-receipt');

  await phone.tap(/^New receipt/);
  await expect(phone.getText('Money back')).toBeVisible();
  await phone.setDevice({ network: 'offline' });
  await inspectScreen('receipt-refund-offline');
});
