import NetInfo from '@react-native-community/netinfo';

import type { DeviceValue, Unsubscribe } from '../services/device';

/** Reports `true` until the system says that there is no network. */
export function createConnectivity(): DeviceValue<boolean> {
  const listeners = new Set<() => void>();
  let isConnected = true;

  // The reachability check polls a third-party URL, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      listeners.forEach(listener => listener());
    }
  });

  return {
    get: (): boolean => isConnected,
    subscribe(onChange): Unsubscribe {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
