import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../libs/theme';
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
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.disc}>
        <Drawing source={drawing} width={104} />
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
  actions: { marginTop: spacing.md },
}));
