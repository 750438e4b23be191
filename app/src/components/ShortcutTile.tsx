import { type ColorName, radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../libs/theme';
import { useIsNarrowWindow } from '../libs/useIsNarrowWindow';
import { Drawing, type DrawingSource } from './Drawing';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ShortcutTileProps {
  drawing: DrawingSource;
  title: string;
  /** The live state of what the tile opens. */
  status: string;
  tint?: ColorName;
  onPress: () => void;
}

/** Goes inside a ShortcutRow. */
export function ShortcutTile({
  drawing,
  title,
  status,
  tint = 'panel',
  onPress,
}: ShortcutTileProps): ReactNode {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const isStacked = useIsNarrowWindow() && !isLargeText;
  return (
    <Touchable
      label={`${title}, ${status}`}
      onPress={onPress}
      style={[styles.tile, isStacked && styles.stackedTile, { backgroundColor: colors[tint] }]}
    >
      <Drawing source={drawing} width={40} />
      <Column fill={!isStacked}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {status}
        </Text>
      </Column>
    </Touchable>
  );
}

export function ShortcutRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md },
  tile: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  stackedTile: { flexDirection: 'column', alignItems: 'flex-start' },
}));
