import { createTestPhone, TEST_CARD, TEST_SESSION } from '@punnet/dev/testing';
import { cardRoutes } from '@punnet/domain/card';

import { getMemberStorageKey } from './memberStorage';
import { getRouteKey } from './queryCache';
import { loadRuntime } from './runtime';

let phone, runtime;

beforeEach(async () => {
  phone = await createTestPhone();
  runtime = await loadRuntime(phone.services);
});

function fetchCardQuery({ api, queryCache }) {
  return queryCache.client.fetchQuery({
    queryKey: getRouteKey(cardRoutes.getCard, TEST_SESSION.member.id),
    queryFn: () => api.call(cardRoutes.getCard),
    meta: { storedSchema: cardRoutes.getCard.response },
  });
}

it('signs out on a 401 from the server', async () => {
  phone.api.sessionTokens.clear();

  await expect(runtime.api.call(cardRoutes.getCard)).rejects.toMatchObject({ kind: 'refused' });

  expect(runtime.session.get()).toBeNull();
});

it("treats a captive portal's 401 as being offline", async () => {
  phone.api.adapter = async config => ({ config, status: 401, headers: {}, data: '<html>' });

  await expect(runtime.api.call(cardRoutes.getCard)).rejects.toMatchObject({ kind: 'unreachable' });

  expect(runtime.session.get()).toEqual(TEST_SESSION);
  expect(runtime.connection.get()).toBe(false);
});

it('ignores a late 401 for an earlier session', async () => {
  const respond = phone.api.adapter;
  phone.api.sessionTokens.clear();
  phone.api.adapter = async config => {
    await runtime.session.start({ ...TEST_SESSION, token: 'newer-session' });
    return respond(config);
  };

  await expect(runtime.api.call(cardRoutes.getCard)).rejects.toMatchObject({ kind: 'refused' });

  expect(runtime.session.get().token).toBe('newer-session');
});

it('revokes a session that was signed out offline once the server is reachable', async () => {
  phone.device.setState({ network: 'offline' });
  await runtime.session.signOut();
  await jest.advanceTimersByTimeAsync(0);
  phone.device.setState({ network: 'online' });

  await (await loadRuntime(phone.services)).session.retryRevocation();

  expect(phone.api.sessionTokens.size).toBe(0);
});

it("removes the member's stored values and queries on signing out", async () => {
  await phone.services.storage.setItem(getMemberStorageKey(TEST_SESSION.member.id, 'card'), '{}');
  await fetchCardQuery(runtime);

  await runtime.session.signOut();

  expect(await phone.services.storage.getAllKeys()).toEqual([]);
});

it('restores a query after an offline restart', async () => {
  const card = await fetchCardQuery(runtime);
  phone.device.setState({ network: 'offline' });

  expect(await fetchCardQuery(await loadRuntime(phone.services))).toEqual(card);
});

it('fetches again when a stored query no longer matches its schema', async () => {
  const { storage } = phone.services;
  const card = await fetchCardQuery(runtime);
  const [key] = await storage.getAllKeys();
  await storage.setItem(key, (await storage.getItem(key)).replace('"points":342', '"points":[]'));

  expect(await fetchCardQuery(await loadRuntime(phone.services))).toEqual(card);
});

it('fetches a query when the storage cannot be opened', async () => {
  const rejectAccess = () => Promise.reject(new Error('Simulated storage failure'));
  Object.assign(phone.services.storage, { getItem: rejectAccess, removeItem: rejectAccess });

  expect(await fetchCardQuery(runtime)).toEqual(TEST_CARD);
});

it("removes the member's queries when the keychain refuses to clear the session", async () => {
  await fetchCardQuery(runtime);
  phone.services.secureStore.setItem = () => Promise.reject(new Error('Simulated failure'));

  await expect(runtime.session.clear()).rejects.toThrow('Simulated failure');

  expect(await phone.services.storage.getAllKeys()).toEqual([]);
});

it('treats a network error after 10 s as a timeout, and stays online', async () => {
  phone.api.adapter = async () => {
    jest.advanceTimersByTime(10_000);
    throw new Error('Network Error');
  };

  await expect(runtime.api.call(cardRoutes.getCard)).rejects.toMatchObject({ kind: 'timeout' });

  expect(runtime.connection.get()).toBe(true);
});

it('does not set the clock back after a slow response', async () => {
  const respond = phone.api.adapter;
  phone.api.adapter = config => respond(config).finally(() => jest.advanceTimersByTime(6000));

  await runtime.api.call(cardRoutes.getCard);

  expect(runtime.serverClock.now()).toBe(Date.now());
});
