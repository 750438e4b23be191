import type { DeviceStorage } from './device';

/** The key of a value that belongs to one member, and is removed when their session ends. */
export function getMemberStorageKey(memberId: string, name: string): string {
  return `member/${memberId}/${name}`;
}

export async function removeKeysWithPrefix(storage: DeviceStorage, prefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
