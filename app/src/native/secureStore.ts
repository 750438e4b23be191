import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStore } from '../services/device';

function getServiceName(key: string): string {
  return `app.punnet.${key}`;
}

/** One generic password per key. On iOS the items survive uninstalling the app. */
export const secureStore: KeyValueStore = {
  async getItem(key): Promise<string | null> {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value): Promise<void> {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Failed to write key "${key}" to the keychain`);
    }
  },

  async removeItem(key): Promise<void> {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
