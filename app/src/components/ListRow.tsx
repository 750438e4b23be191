import { type ColorName, sizes, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';

import { createStyles } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  value?: string;
  color?: ColorName;
  onPress: () => void;
}

/** A plain row over a hairline, which opens something. */
export function ListRow({ icon, title, value, color, onPress }: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={value ? `${title}, ${value}` : title} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={22} color={color} />
      <Column fill>
        <Text variant="bodyMedium" color={color}>
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="small" color="muted">
            {value}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.toolbar,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
