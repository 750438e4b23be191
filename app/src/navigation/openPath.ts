import {
  getActionFromState,
  getStateFromPath,
  type NavigationContainerRef,
} from '@react-navigation/native';

import type { RootStackParamList } from '../libs/routes';
import { createLinking } from './linking';

/** Opens a deep-link path such as `/offers`. A path that this release does not know is ignored. */
export function openPath(
  navigation: NavigationContainerRef<RootStackParamList>,
  path: string,
): void {
  const { config } = createLinking(undefined);
  const state = getStateFromPath(path, config);
  const action = state && getActionFromState(state, config);
  if (action) {
    navigation.dispatch(action);
  }
}
