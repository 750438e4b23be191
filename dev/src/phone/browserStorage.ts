import type { DeviceStorage } from '@punnet/app/device';
import type { Session } from '@punnet/domain/auth';

export const STORAGE_PREFIX = 'storage:';
export const SECURE_STORE_PREFIX = 'keychain:';

export function createBrowserStorage(prefix: string): DeviceStorage {
  function listKeys(): string[] {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys: () => Promise.resolve(listKeys()),
  };
}

/** The `localStorage` key and value with which the app starts signed in. */
export function createSessionEntry(session: Session): [key: string, value: string] {
  return [`${SECURE_STORE_PREFIX}session`, JSON.stringify({ version: 1, value: session })];
}
