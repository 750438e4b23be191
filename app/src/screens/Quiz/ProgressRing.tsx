import type { ColorName } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../libs/theme';

const STROKE_WIDTH_RATIO = 0.085;

interface ProgressRingProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  color: ColorName;
}

export function ProgressRing({
  size,
  fraction,
  color,
  children,
  ...props
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View accessible style={[styles.frame, { width: size, height: size }]} {...props}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={colors.page} stroke={colors.hairline} />
          {fraction > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
