import { createTestPhone, Refusal, renderApp, TEST_CARD } from '@punnet/dev/testing';
import { DAY_MS, MINUTE_MS } from '@punnet/domain/calendar';
import { CARD_BLOCKED, cardRoutes, STALE_TOKEN } from '@punnet/domain/card';
import { act, screen, userEvent } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openCard() {
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'Card' }));
}

function getShownToken() {
  return screen.UNSAFE_queryByType(QRCode)?.props.value;
}

it('maximizes the brightness and keeps the screen awake', async () => {
  await openCard();

  expect(phone.device.getState()).toMatchObject({ isBrightnessMaximized: true, isKeptAwake: true });
});

it('shows the stored code without waiting for the network or the stored catalogue', async () => {
  await openCard();
  screen.unmount();
  const { storage } = phone.services;
  const { getItem } = storage;
  storage.getItem = key => (key.startsWith('content/') ? new Promise(() => {}) : getItem(key));
  phone.device.setState({ network: 'hanging' });

  await openCard();

  expect(getShownToken()).toContain(TEST_CARD.number);
});

it('restores both on leaving the tab', async () => {
  await openCard();

  await userEvent.press(screen.getByRole('button', { name: 'Home' }));

  expect(phone.device.getState()).toMatchObject({
    isBrightnessMaximized: false,
    isKeptAwake: false,
  });
});

it('restores both in the background', async () => {
  await openCard();

  await act(async () => phone.device.setState({ isForeground: false }));

  expect(phone.device.getState()).toMatchObject({
    isBrightnessMaximized: false,
    isKeptAwake: false,
  });
});

it('shows no code and leaves the brightness alone for a blocked card', async () => {
  phone.api.handle(cardRoutes.getCard, () => ({ ...TEST_CARD, status: 'blocked' }));
  phone.api.handle(cardRoutes.refreshToken, () => {
    throw new Refusal(403, CARD_BLOCKED);
  });

  await openCard();

  expect(screen.getByText('Card unavailable')).toBeOnTheScreen();
  expect(getShownToken()).toBeUndefined();
  expect(phone.device.getState().isBrightnessMaximized).toBe(false);
});

it('does not refresh the token while offline', async () => {
  await openCard();

  await act(async () => phone.device.setState({ network: 'offline' }));
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(getShownToken()).toBe(`${TEST_CARD.number}-0`);
});

it('refreshes the token on returning to the app', async () => {
  await openCard();

  await act(async () => phone.device.setState({ isForeground: false }));
  await act(async () => phone.device.setState({ isForeground: true }));

  expect(getShownToken()).toBe(`${TEST_CARD.number}-1`);
});

it('takes the current token when another phone has rotated past its own', async () => {
  await openCard();
  phone.api.handle(cardRoutes.refreshToken, ({ body }) => {
    if (!body.keep) {
      throw new Refusal(409, STALE_TOKEN);
    }
    return {
      token: 'CURRENT',
      next: 'NEXT',
      expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
    };
  });

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(getShownToken()).toBe('CURRENT');
});

it("judges expiry by the server's time after an offline restart with a fast clock", async () => {
  phone.device.setState({ clockOffsetMs: 3 * DAY_MS });
  await openCard();
  screen.unmount();
  phone.device.setState({ network: 'offline' });

  await openCard();

  expect(getShownToken()).toBe(`${TEST_CARD.number}-0`);
});

it('shows a code when the phone cannot store it', async () => {
  phone.services.storage.setItem = () => Promise.reject(new Error('The disk is full'));

  await openCard();

  expect(getShownToken()).toContain(TEST_CARD.number);
});

it('shows no revoked code after an offline restart on a full disk', async () => {
  await openCard();
  phone.services.storage.setItem = () => Promise.reject(new Error('The disk is full'));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  screen.unmount();
  phone.device.setState({ network: 'offline' });

  await openCard();

  expect(getShownToken()).toBeUndefined();
});
