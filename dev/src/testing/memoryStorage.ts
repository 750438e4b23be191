import type { DeviceStorage } from '@punnet/app/device';

export function createMemoryStorage(): DeviceStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: key => Promise.resolve(void items.delete(key)),
    getAllKeys: () => Promise.resolve([...items.keys()]),
  };
}
