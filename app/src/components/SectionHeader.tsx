import { sizes, spacing, type TextVariant } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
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
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant={titleVariant} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          label={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="brandText" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%', justifyContent: 'center' },
});
