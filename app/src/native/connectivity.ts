import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceValue, Unsubscribe } from '../services/device';

/** Reports `true` until the system says that there is no network. */
export function createConnectivity(): DeviceValue<boolean> {
  const listeners = new Set<() => void>();
  let isConnected = true;

  function setConnected(value: boolean): void {
    if (value !== isConnected) {
      isConnected = value;
      listeners.forEach(listener => listener());
    }
  }

  // The reachability check polls a third-party URL, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => setConnected(state.isConnected ?? true));
  // NetInfo misses changes made in the background on iOS, so the next request decides.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      setConnected(true);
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
