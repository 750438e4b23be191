import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, useTheme } from '../libs/theme';
import { useIsShortWindow } from '../libs/useIsShortWindow';
import { Drawing, type DrawingSource } from './Drawing';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  drawing: DrawingSource;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen, or a list, that has nothing to show. */
export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsShortWindow() || isLargeText;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <View style={[styles.disc, isCompact && styles.compactDisc]}>
        <Drawing source={drawing} width={isCompact ? 64 : 104} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  compactContent: { padding: spacing.gutter },
  disc: {
    width: 156,
    height: 156,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
  compactDisc: { width: 96, height: 96 },
  actions: { marginTop: spacing.md },
}));
