import { createTestPhone, Refusal, renderApp } from '@punnet/dev/testing';
import { memberRoutes } from '@punnet/domain/members';
import { privacyRoutes } from '@punnet/domain/privacy';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

let phone;

async function openProfile() {
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'Profile' }));
}

function deliverPushMessage(path) {
  return act(async () => phone.device.setState({ pushMessage: { title: '', body: '', path } }));
}

beforeEach(async () => {
  phone = await createTestPhone();
  await openProfile();
});

it('keeps push enabled while any notification is on', async () => {
  await userEvent.press(screen.getByText('Weekly offers'));

  expect(screen.getByRole('switch', { name: 'Weekly offers' })).not.toBeChecked();
  expect(phone.device.getState().isPushEnabled).toBe(true);
});

it('disables push once every notification is off', async () => {
  for (const title of ['Weekly offers', 'Draws and contests', 'Vouchers and gifts']) {
    await userEvent.press(screen.getByText(title));
  }

  await waitFor(() => expect(phone.device.getState().isPushEnabled).toBe(false));
});

it('disables push on signing out', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(phone.device.getState().isPushEnabled).toBe(false));
});

it('restores a switch whose update fails, and says why', async () => {
  phone.api.handle(memberRoutes.updateAccount, () => {
    throw new Refusal(429, 'rate_limited', 'Too many requests.');
  });

  await userEvent.press(screen.getByText('Weekly offers'));

  await screen.findByText('Too many requests.');
  expect(screen.getByRole('switch', { name: 'Weekly offers' })).toBeChecked();
});

it('reports an update that fails after the screen has closed', async () => {
  let refuseUpdate;
  phone.api.handle(
    memberRoutes.updateAccount,
    () => new Promise((_resolve, reject) => (refuseUpdate = reject)),
  );
  await userEvent.press(screen.getByText('Weekly offers'));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await act(async () => refuseUpdate(new Refusal(429, 'rate_limited', 'Too many requests.')));

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
});

it('downloads the data on Retry after a failure', async () => {
  phone.api.handle(privacyRoutes.exportAccount, async () => {
    await new Promise(resolve => setTimeout(resolve, 500));
    throw new Refusal(429, 'rate_limited', 'Too many requests.');
  });
  await userEvent.press(screen.getByText('Download my data'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  phone.api.handle(privacyRoutes.exportAccount, () => new ArrayBuffer(2));

  await userEvent.press(retryButton);

  await waitFor(() => expect(phone.device.getState().sharedFile.fileName).toBe('punnet-data.json'));
});

it('keeps the appearance over a restart', async () => {
  await userEvent.press(screen.getByRole('button', { name: /^Appearance/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  screen.unmount();
  await openProfile();

  expect(screen.getByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});

it('opens the screen of a push message', async () => {
  await deliverPushMessage('/privacy');

  expect(await screen.findByText('What we keep')).toBeOnTheScreen();
});

it('ignores a push message with an unknown path', async () => {
  await deliverPushMessage('/added-in-a-later-release');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
