import BootSplash from 'react-native-bootsplash';

import type { Services } from '../services/device';

export const splashScreen: Services['splashScreen'] = {
  hide(): void {
    void BootSplash.hide({ fade: true });
  },
};
