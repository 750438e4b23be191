import { sizes, spacing, type TextVariant } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../libs/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  titleVariant?: TextVariant;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  titleVariant = 'heading',
  action,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant={titleVariant} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          label={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="brandText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: isLargeText
    ? { alignItems: 'flex-start', paddingVertical: spacing.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  title: isLargeText ? {} : { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: isLargeText ? '100%' : '45%', justifyContent: 'center' },
}));
