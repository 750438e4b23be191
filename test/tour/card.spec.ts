import { DAY_MS } from '@punnet/domain/calendar';
import { createTestMember } from '@punnet/server/test/factories';

import { expect, test } from '../support/tour';

test('My Card', async ({ phone, server, inspectScreen }) => {
  await phone.launch('card', { email: null });
  await expect(phone.getText('Your card lives here')).toBeVisible();
  await inspectScreen('card-guest');

  await phone.launch('card');
  await expect(phone.getQrCode()).toBeVisible();
  await inspectScreen('card');

  await phone.setDevice({ network: 'offline' });
  await inspectScreen('card-offline');

  await phone.advanceClock(2 * DAY_MS);
  await expect(phone.getQrCode()).toBeHidden();
  await inspectScreen('card-expired');

  await server.context.db.updateTable('card').set({ status: 'blocked' }).execute();
  await phone.setDevice({ network: 'online' });
  await expect(phone.getText('Card unavailable')).toBeVisible();
  await inspectScreen('card-blocked');
});

test('a new member with a 60-character name', async ({ phone, server, inspectScreen }) => {
  const firstName = 'Marie-Alexandrine Éléonore Victoire de Saint-Rémy-en-Bouzemo';
  const { email } = await createTestMember(server, { firstName });
  await phone.launch('card', { email });
  await expect(phone.getQrCode()).toBeVisible();
  await inspectScreen('card-new-member');

  await phone.openTab('Home');
  await expect(phone.getText('Where do you shop?')).toBeVisible();
  await inspectScreen('home-new-member');
});
