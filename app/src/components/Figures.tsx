import { radii, spacing } from '@punnet/brand/tokens';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../libs/theme';
import { useIsNarrowWindow } from '../libs/useIsNarrowWindow';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface FigureProps {
  value: string;
  label: string;
  onPress?: () => void;
}

function Figure({ value, label, onPress }: FigureProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <OptionalTouchable label={`${label}: ${value}`} onPress={onPress} style={styles.figure}>
      <Text variant={isNarrow ? 'price' : 'title'} color="brandText" align="center">
        {value}
      </Text>
      <Text variant="small" color="muted" align="center">
        {label}
      </Text>
    </OptionalTouchable>
  );
}

/** Two or three headline numbers on one panel. */
export function Figures({ figures }: { figures: FigureProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <View style={styles.divider} />}
          <Figure {...figure} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  panel: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.panel,
  },
  figure: isLargeText ? {} : { flex: 1 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.hairline },
}));
