import { createTestPhone, Refusal, renderApp } from '@punnet/dev/testing';
import { privacyRoutes } from '@punnet/domain/privacy';
import { screen, userEvent } from '@testing-library/react-native';

let phone;

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  phone = await createTestPhone();
  await renderApp(phone);
  await pressButton('Profile');
  await pressButton(/^Delete/);
  await pressButton('Delete my account and data');
});

it('confirms the deletion when its response was lost and the retry finds no session', async () => {
  phone.api.handle(privacyRoutes.deleteAccount, () => {
    phone.api.sessionTokens.clear();
    throw new Refusal(504, 'timeout');
  });

  await pressButton('Yes, delete it');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
});

it('says that the account remains when the session had already ended', async () => {
  phone.api.handle(privacyRoutes.deleteAccount, () => ({}));
  phone.api.sessionTokens.clear();

  await pressButton('Yes, delete it');

  expect(await screen.findByText(/isn’t deleted yet/)).toBeOnTheScreen();
});
