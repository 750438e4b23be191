import { type ColorName, radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../libs/theme';

interface PanelProps extends ViewProps {
  tint?: ColorName;
}

export function Panel({ tint = 'panel', style, ...props }: PanelProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.panel, { backgroundColor: colors[tint] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.gutter, borderRadius: radii.tile },
});
