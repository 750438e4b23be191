import { useIsFocused } from '@react-navigation/native';
import { type EffectCallback, useEffect } from 'react';

import { useDeviceValue, useServices } from './runtime';

/** Whether the screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useDeviceValue(useServices().isForeground);
  return isFocused && isForeground;
}

/** Runs a memoized `effect` while the screen is active, and cleans up when it no longer is. */
export function useActiveEffect(effect: EffectCallback): void {
  const isActive = useIsScreenActive();
  useEffect(() => (isActive ? effect() : undefined), [isActive, effect]);
}
