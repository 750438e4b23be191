import { expect, test } from '../support/tour';

async function scrollToLastSection(phone) {
  await phone.getButton(/store/i).last().scrollIntoViewIfNeeded();
}

test('Home, for a guest and for a member', async ({ phone, inspectScreen }) => {
  await phone.launch('home', { email: null });
  await expect(phone.getButton(/^Lucky crates/)).toBeVisible();
  await inspectScreen('home-guest');

  await phone.launch();
  await expect(phone.getButton(/usually/).first()).toBeVisible();
  await inspectScreen('home');

  await scrollToLastSection(phone);
  await inspectScreen('home-end');
});
