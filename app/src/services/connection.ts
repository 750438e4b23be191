import { createStore } from 'zustand/vanilla';

import type { DeviceValue } from './device';

/** True while the phone is connected and the last request reached the server. */
export interface Connection extends DeviceValue<boolean> {
  setServerReachable: (isReachable: boolean) => void;
}

export function createConnection(isConnected: DeviceValue<boolean>): Connection {
  const isServerReachable = createStore<boolean>(() => true);
  return {
    get: () => isConnected.get() && isServerReachable.getState(),
    setServerReachable: isReachable => isServerReachable.setState(isReachable),
    subscribe(onChange) {
      const subscriptions = [
        isConnected.subscribe(onChange),
        isServerReachable.subscribe(onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
