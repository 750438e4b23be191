import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the children to both ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ spread, wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
