import { createTestPhone, Refusal, renderApp, TEST_CODE } from '@punnet/dev/testing';
import { authRoutes, TOO_MANY_CODES } from '@punnet/domain/auth';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

let phone;

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function typeInto(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

beforeEach(async () => {
  phone = await createTestPhone({ isSignedIn: false });
  await renderApp(phone);
  await pressButton('Skip');
  await pressButton('Sign in');
  await typeInto('E-mail', 'ana@example.com');
  await pressButton('Send my code');
});

it("shows the server's message for an incorrect code", async () => {
  await typeInto('Six-digit code', '000000');

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
});

it('offers Retry with the same code after a 10 s timeout', async () => {
  phone.device.setState({ network: 'hanging' });
  await typeInto('Six-digit code', TEST_CODE);
  await act(() => jest.advanceTimersByTimeAsync(10_100));
  phone.device.setState({ network: 'online' });

  await pressButton('Retry');

  expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
});

it('allows a new code after 30 s', async () => {
  expect(screen.getByRole('button', { name: /Send a new code/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('keeps the typed address when going back from the code', async () => {
  await pressButton('Back');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

it('accepts an earlier code when the server refuses to send another', async () => {
  phone.api.handle(authRoutes.requestCode, () => {
    throw new Refusal(429, TOO_MANY_CODES);
  });
  await pressButton('Back');
  await pressButton('Send my code');

  await typeInto('Six-digit code', TEST_CODE);

  expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
});
