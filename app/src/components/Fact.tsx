import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  /** Truncates `value` in the middle, for text without spaces to wrap at. */
  isSingleLine?: boolean;
  onPress?: () => void;
}

/** A labelled value beside a tinted icon disc. */
export function Fact({ icon, label, value, isSingleLine = false, onPress }: FactProps): ReactNode {
  const styles = useStyles();
  return (
    <OptionalTouchable label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <View style={styles.disc}>
        <Icon name={icon} color="brandText" />
      </View>
      <Column fill>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text
          variant="bodyMedium"
          numberOfLines={isSingleLine ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {value}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </OptionalTouchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: isLargeText ? 'flex-start' : 'center', gap: spacing.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
}));
