import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../libs/theme';

const MIN_REGULAR_HEIGHT = 760;

/** Whether pictures must shrink or go, so that the text that matters needs no scrolling. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  return isLargeText || height < MIN_REGULAR_HEIGHT;
}
