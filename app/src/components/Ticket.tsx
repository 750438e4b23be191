import { type ColorName, radii } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, useTheme } from '../libs/theme';

const NOTCH_SIZE = 20;
const LINE_WIDTH = 2;
const NOTCH_CENTERING_OFFSET = (LINE_WIDTH - NOTCH_SIZE) / 2;

interface TicketProps {
  tint: ColorName;
  /** The part before the perforation. */
  stub: ReactNode;
  /** Puts the stub on the left rather than on top. */
  isHorizontal?: boolean;
  children: ReactNode;
}

/** Two parts joined by a perforation. Each part brings its own padding. */
export function Ticket({ tint, stub, isHorizontal = false, children }: TicketProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const lineEnd = isHorizontal ? { x2: 1, y2: '100%' } : { x2: '100%', y2: 1 };

  return (
    <View
      style={[styles.ticket, isHorizontal && styles.horizontal, { backgroundColor: colors[tint] }]}
    >
      {stub}
      <View
        aria-hidden
        style={isHorizontal ? styles.verticalPerforation : styles.horizontalPerforation}
      >
        <View style={styles.line}>
          <Svg width="100%" height="100%">
            <Line
              x1={1}
              y1={1}
              {...lineEnd}
              stroke={colors.page}
              strokeWidth={LINE_WIDTH}
              strokeDasharray="6 4"
            />
          </Svg>
        </View>
        <View style={[styles.notch, isHorizontal ? styles.topNotch : styles.leftNotch]} />
        <View style={[styles.notch, isHorizontal ? styles.bottomNotch : styles.rightNotch]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ticket: { borderRadius: radii.banner, overflow: 'hidden' },
  horizontal: { flexDirection: 'row' },
  horizontalPerforation: { height: LINE_WIDTH },
  verticalPerforation: { width: LINE_WIDTH },
  line: { position: 'absolute', inset: 0 },
  notch: {
    position: 'absolute',
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
  leftNotch: { left: -NOTCH_SIZE / 2, top: NOTCH_CENTERING_OFFSET },
  rightNotch: { right: -NOTCH_SIZE / 2, top: NOTCH_CENTERING_OFFSET },
  topNotch: { top: -NOTCH_SIZE / 2, left: NOTCH_CENTERING_OFFSET },
  bottomNotch: { bottom: -NOTCH_SIZE / 2, left: NOTCH_CENTERING_OFFSET },
}));
