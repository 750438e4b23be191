import { createTestMember } from '@punnet/server/test/factories';

import { expect, test } from '../support/tour';

test('rewards and points', async ({ phone, server, inspectScreen }) => {
  await phone.launch('rewards');
  await expect(phone.getText('On the way')).toBeVisible();
  await inspectScreen('rewards');

  await phone.tap(/^€5 voucher/);
  await expect(phone.getButton('Show my card')).toBeVisible();
  await inspectScreen('reward');

  await phone.tap('Back');
  await phone.openTab('Expired');
  await expect(phone.getText('A butter croissant')).toBeVisible();
  await inspectScreen('rewards-expired');

  await phone.openLink('points');
  await expect(phone.getText(/carried over/)).toBeVisible();
  await inspectScreen('points-history');

  const { email } = await createTestMember(server);
  await phone.launch('rewards', { email });
  await expect(phone.getText('No rewards yet')).toBeVisible();
  await inspectScreen('rewards-empty');

  await phone.openLink('points');
  await expect(phone.getText('No points yet')).toBeVisible();
  await inspectScreen('points-history-empty');
});
