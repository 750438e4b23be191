import { expect, test } from '../support/tour';

test('first launch and sign-up', async ({ phone, server, inspectScreen }) => {
  await phone.launch('', { email: null });
  await expect(phone.getText('One card, always on you')).toBeVisible();
  await inspectScreen('onboarding');

  await phone.tap('Skip');
  await inspectScreen('welcome');

  await phone.tap('Create account');
  await phone.tap('Send my code');
  await expect(phone.getText('Enter your first name.')).toBeVisible();
  await inspectScreen('sign-up-errors');

  await phone.tap('Programme rules');
  await inspectScreen('rules');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Sign in');
  await phone.fill('E-mail', 'ana@example.com');
  await inspectScreen('sign-in');

  await phone.tap('Send my code');
  await phone.fill('Six-digit code', '123');
  await inspectScreen('sign-in-code');

  await phone.fill('Six-digit code', await server.inbox.takeSignInCode('ana@example.com'));
  await expect(phone.getText('You’re new here')).toBeVisible();
  await inspectScreen('sign-in-new-member');
});
