import { useIsFocused } from '@react-navigation/native';
import { type EffectCallback, useEffect } from 'react';

import { useDeviceValue, useServices } from './runtime';

/** Whether the screen is on top and the app is active. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useDeviceValue(useServices().isActive);
  return isFocused && isAppActive;
}

/** Runs a memoized `effect` while the screen is active, and cleans up when it no longer is. */
export function useActiveEffect(effect: EffectCallback): void {
  const isActive = useIsScreenActive();
  useEffect(() => (isActive ? effect() : undefined), [isActive, effect]);
}
