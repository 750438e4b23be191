import { addListHandlers, createTestPhone, Refusal, TEST_SESSION } from '@punnet/dev/testing';
import { DAY_MS } from '@punnet/domain/calendar';
import { listRoutes } from '@punnet/domain/list';

import { loadRuntime } from '../../services/runtime';
import { createListStore } from './listStore';

const PENDING_KEY = `list/${TEST_SESSION.member.id}`;
const OTHER_SESSION = {
  token: 'other-session',
  member: { ...TEST_SESSION.member, id: '0e6f4a1c-52d7-4b7e-8c1d-9a3b5c7d9e1f' },
};

let phone, runtime, serverItems;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.api.sessionTokens.add(OTHER_SESSION.token);
  serverItems = addListHandlers(phone.api);
  runtime = await loadRuntime(phone.services);
});

/** As on a start of the app, or a change of session. */
async function openList() {
  const store = createListStore(runtime, runtime.session.get()?.token);
  await store.load();
  return store;
}

async function openListWith(...texts) {
  const store = await openList();
  store.addDrafts(texts.map(text => ({ text })));
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function signInWithGuestList(...texts) {
  await runtime.session.clear();
  await openListWith(...texts);
  await runtime.session.start(TEST_SESSION);
}

function getTexts(store) {
  return store.state.getState().items.map(item => item.text);
}

async function readAllStoredValues() {
  const { storage } = phone.services;
  return Promise.all((await storage.getAllKeys()).map(storage.getItem));
}

function failStorage(method) {
  return jest.spyOn(phone.services.storage, method).mockRejectedValue(new Error('I/O error'));
}

describe('syncing', () => {
  it('keeps a tick made while an earlier sync is under way', async () => {
    const store = await openListWith('Eggs');
    const [eggs] = store.state.getState().items;

    const syncInProgress = store.sync();
    store.applyChanges([{ ...eggs, checked: true }]);
    await syncInProgress;

    expect(store.state.getState().items).toMatchObject([{ checked: true }]);
    expect(serverItems.get(eggs.id).checked).toBe(true);
  });

  it('drops an item that another phone deleted', async () => {
    const store = await openListWith('Milk');
    await store.sync();
    const [milk] = serverItems.values();

    await runtime.api.call(listRoutes.syncList, { body: { items: [{ ...milk, deleted: true }] } });
    await store.sync();

    expect(getTexts(store)).toEqual([]);
  });

  it("stamps edits by the server's time", async () => {
    phone.device.setState({ clockOffsetMs: 3 * DAY_MS });
    const store = await openList();
    await store.sync();

    const { items } = store.addDrafts([{ text: 'Leeks' }]);

    expect(Date.parse(items[0].updatedAt)).toBe(phone.api.clock.now());
  });

  it('keeps the changes that the server refuses', async () => {
    phone.api.handle(listRoutes.syncList, () => {
      throw new Refusal(422, 'list_full');
    });
    const store = await openListWith('Leeks');

    await store.sync();

    expect(store.state.getState().syncError.refusal.code).toBe('list_full');
    expect(getTexts(await openList())).toEqual(['Leeks']);
  });
});

describe('sessions', () => {
  it('keeps unsynced changes through an expired session', async () => {
    phone.api.sessionTokens.clear();
    await (await openListWith('Leeks')).sync();
    expect(runtime.session.get()).toBeNull();

    await runtime.session.start(TEST_SESSION);

    expect(getTexts(await openList())).toEqual(['Leeks']);
  });

  it('neither shows nor sends them to the next member', async () => {
    const previousStore = await openListWith('Leeks');
    await runtime.session.clear();
    await runtime.session.start(OTHER_SESSION);

    const store = await openList();
    await Promise.all([previousStore.sync(), store.sync()]);

    expect(getTexts(store)).toEqual([]);
    expect(serverItems.size).toBe(0);
  });

  it('leaves no synced item on the phone when the session ends', async () => {
    await (await openListWith('Leeks')).sync();

    await runtime.session.clear();

    expect(await readAllStoredValues()).toEqual([]);
  });

  it('wipes the list even while a sync is under way', async () => {
    const store = await openListWith('Leeks');

    await Promise.all([store.sync(), store.wipe()]);

    expect(getTexts(store)).toEqual([]);
    expect(await readAllStoredValues()).toEqual([]);
  });

  it("moves a guest's items to the member's list", async () => {
    await openListWith('Milk');
    await signInWithGuestList('Leeks');

    expect(getTexts(await openList())).toEqual(['Milk', 'Leeks']);

    await runtime.session.clear();
    expect(getTexts(await openList())).toEqual([]);
  });

  it.each(['setItem', 'removeItem'])('completes a move that stopped at %s', async method => {
    await signInWithGuestList('Leeks');
    const failure = failStorage(method);
    await openList();
    failure.mockRestore();

    expect(getTexts(await openList())).toEqual(['Leeks']);
  });
});

describe('storage faults', () => {
  it('keeps the other items when one is damaged', async () => {
    await openListWith('Milk', 'Leeks');
    const json = await phone.services.storage.getItem(PENDING_KEY);
    await phone.services.storage.setItem(PENDING_KEY, json.replace('"Milk"', '7'));

    expect(getTexts(await openList())).toEqual(['Leeks']);
  });

  it.each(['{"version":1,"value":[{"text":"Mi', '{"version":2,"value":[]}'])(
    'backs up %s before writing over it, and says so after a restart',
    async json => {
      await phone.services.storage.setItem(PENDING_KEY, json);

      await openListWith('Leeks');

      expect(await readAllStoredValues()).toContain(json);
      expect((await openList()).state.getState().hasDamageNotice).toBe(true);
    },
  );

  it('refuses changes until a failed read succeeds', async () => {
    await openListWith('Milk');
    const failure = failStorage('getItem');
    const store = await openList();

    expect(store.addDrafts([{ text: 'Leeks' }]).refusal).toBe('unavailable');

    failure.mockRestore();
    await store.load();
    expect(getTexts(store)).toEqual(['Milk']);
  });

  it('reports a failed write and saves on a retry', async () => {
    const failure = failStorage('setItem');
    const store = await openListWith('Leeks');
    expect(store.state.getState().hasSaveFailed).toBe(true);

    failure.mockRestore();
    await store.save();

    expect(getTexts(await openList())).toEqual(['Leeks']);
  });
});
