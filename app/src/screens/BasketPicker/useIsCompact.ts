import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../libs/theme';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** Whether the card and the tray must shrink to keep the card's buttons on screen. */
export function useIsCompact(): boolean {
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  return isLargeText || height < MIN_FULL_LAYOUT_HEIGHT;
}
