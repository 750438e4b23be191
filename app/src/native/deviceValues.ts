import type { ColorScheme } from '@punnet/brand/tokens';
import { AccessibilityInfo, Appearance, AppState, Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceValue, Unsubscribe } from '../services/device';

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const isForeground: DeviceValue<boolean> = {
  get: (): boolean => AppState.currentState !== 'background',
  subscribe: subscribeToAppState,
};

/** iOS passes through `inactive` on leaving, which is the last chance to restore the brightness. */
export const isActive: DeviceValue<boolean> = {
  get: (): boolean => isForeground.get() && AppState.currentState !== 'inactive',
  subscribe: subscribeToAppState,
};

export function createScreenReaderValue(): DeviceValue<boolean> {
  const { getState, setState, subscribe } = createStore<boolean>(() => false);
  void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => setState(isEnabled));
  AccessibilityInfo.addEventListener('screenReaderChanged', isEnabled => setState(isEnabled));
  return { get: getState, subscribe };
}

export function setSystemAppearance(appearance: ColorScheme | 'system'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

export const colorScheme: DeviceValue<ColorScheme> = {
  get: (): ColorScheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  subscribe(onChange): Unsubscribe {
    const subscription = Appearance.addChangeListener(onChange);
    return () => subscription.remove();
  },
};

export const fontScale: DeviceValue<number> = {
  get: (): number => Dimensions.get('window').fontScale,
  subscribe(onChange): Unsubscribe {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
