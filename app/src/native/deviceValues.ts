import type { ColorScheme } from '@punnet/brand/tokens';
import { Appearance, AppState, Dimensions } from 'react-native';

import type { DeviceValue, Unsubscribe } from '../services/device';

/** The iOS `inactive` state is not foreground: a backgrounded app cannot restore the brightness. */
export const isForeground: DeviceValue<boolean> = {
  get: (): boolean => !['background', 'inactive'].includes(AppState.currentState),
  subscribe(onChange): Unsubscribe {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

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
