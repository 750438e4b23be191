import type { ComponentType, ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

/** An import from `@punnet/brand/drawings`. */
export type DrawingSource = ComponentType<SvgProps>;

interface DrawingProps {
  source: DrawingSource;
  width: DimensionValue;
  height?: DimensionValue;
}

/** A decorative drawing, centred in its box and hidden from screen readers. */
export function Drawing({ source: Source, width, height = width }: DrawingProps): ReactNode {
  return (
    <View aria-hidden style={{ width, height }}>
      <Source width="100%" height="100%" />
    </View>
  );
}
