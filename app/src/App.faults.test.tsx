import { addListHandlers, createTestPhone, renderApp, TEST_SESSION } from '@punnet/dev/testing';
import { SERVER_TIME_HEADER } from '@punnet/domain/api';
import { SECOND_MS } from '@punnet/domain/calendar';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { LIST_SYNC_INTERVAL_MS } from './features/list/useListSync';
import { common } from './libs/translations/en/common';
import { MainTabs } from './navigation/MainTabs';
import { REQUEST_TIMEOUT_MS } from './services/apiClient';
import { loadRuntime } from './services/runtime';

const ID = '0b9f6f0e-5c1d-4f7a-8a3e-2d4c6b8a0e1f';

/** The required parameters of all screens. */
const SCREEN_PARAMS = {
  drawId: ID,
  offerId: ID,
  productId: ID,
  receiptId: ID,
  recipeId: ID,
  rewardId: ID,
  storeId: ID,
  intent: 'signIn',
  servings: 4,
};

let phone;

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

function answerEveryRequest(response) {
  phone.api.adapter = async config => ({ config, ...response });
}

function answerWithServerError() {
  answerEveryRequest({
    status: 500,
    headers: { [SERVER_TIME_HEADER]: Date.now() },
    data: { code: 'server_error', message: 'Internal error' },
  });
}

/** Damages every stored value but the list. The phone is offline, so nothing replaces them. */
function damageCache(readDamagedItem) {
  const { storage } = phone.services;
  const { getItem } = storage;
  storage.getItem = async key => (key.startsWith('list/') ? getItem(key) : readDamagedItem());
  phone.device.setState({ network: 'offline' });
}

const FAULTS = {
  'a timeout': () => phone.device.setState({ network: 'hanging' }),
  'a 500': answerWithServerError,
  'a captive portal': () =>
    answerEveryRequest({ status: 200, headers: {}, data: '<html>Free Wi-Fi</html>' }),
  'a truncated cache': () => damageCache(() => '{"state":{"da'),
  'a cache of the wrong shape': () =>
    damageCache(() =>
      JSON.stringify({ buster: '', state: { dataUpdatedAt: Date.now(), data: { items: [null] } } }),
    ),
};

/** The arguments of `navigate` for each tab and each screen of the stack. */
function listDestinations(navigation) {
  const tabs = Object.keys(common.tabs).map(name => ['Tabs', { screen: name }]);
  const stackScreens = navigation.getState().routeNames.filter(name => name !== 'Tabs');
  return [...tabs, ...stackScreens.map(name => [name, SCREEN_PARAMS])];
}

function getScreenState() {
  return {
    hasHeading: screen.queryAllByRole('heading').length > 0,
    isLoading: screen.queryAllByLabelText(common.loading).length > 0,
    hasRawText: screen.queryAllByText(/<html|Internal error|undefined|NaN|\[object/).length > 0,
    // React logs each error that an error boundary catches.
    renderErrors: console.error.mock.calls.flat().filter(argument => argument instanceof Error),
  };
}

// Leaves a list item that the server has not received.
beforeEach(async () => {
  jest.spyOn(console, 'error');
  phone = await createTestPhone();
  phone.device.setState({ network: 'offline' });
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'List' }));
  fireEvent.changeText(screen.getByLabelText('Add an item'), 'Eggs');
  await userEvent.press(screen.getByRole('button', { name: 'Add' }));
  await advanceTime(SECOND_MS);
  screen.unmount();
  phone.device.setState({ network: 'online' });
});

afterEach(() => console.error.mockRestore());

describe.each(Object.entries(FAULTS))('with %s', (_description, injectFault) => {
  it('shows a designed state on every screen, and keeps the session', async () => {
    injectFault();
    await renderApp(phone);
    const { navigation } = screen.UNSAFE_getByType(MainTabs).props;

    for (const [name, params] of listDestinations(navigation)) {
      await act(async () => navigation.navigate(name, params));
      await advanceTime(REQUEST_TIMEOUT_MS + SECOND_MS);

      const screenName = params.screen ?? name;
      expect({ screenName, ...getScreenState() }).toEqual({
        screenName,
        hasHeading: true,
        isLoading: false,
        hasRawText: false,
        renderErrors: [],
      });
      await act(async () => navigation.popTo('Tabs'));
    }
    expect((await loadRuntime(phone.services)).session.get()).toEqual(TEST_SESSION);
  });

  it('keeps an unsent list item, and sends it once the server answers', async () => {
    const { adapter } = phone.api;
    injectFault();
    await renderApp(phone);
    await advanceTime(REQUEST_TIMEOUT_MS + SECOND_MS);

    const serverItems = addListHandlers(phone.api);
    phone.api.adapter = adapter;
    await act(async () => phone.device.setState({ network: 'online' }));
    await advanceTime(LIST_SYNC_INTERVAL_MS + REQUEST_TIMEOUT_MS);

    expect([...serverItems.values()]).toMatchObject([{ text: 'Eggs' }]);
  });
});

it('keeps a way back from a screen that fails to render', async () => {
  console.error.mockImplementation(() => {});
  await renderApp(phone);
  const { navigation } = screen.UNSAFE_getByType(MainTabs).props;
  // The screen throws without its parameters.
  await act(async () => navigation.navigate('Draw'));

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Hello, Ana')).toBeOnTheScreen();
});
