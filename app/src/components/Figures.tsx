import { radii, spacing } from '@punnet/brand/tokens';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../libs/theme';
import { Text } from './Text';

interface FiguresProps {
  figures: { value: string; label: string }[];
}

/** Two or three headline numbers on one panel. */
export function Figures({ figures }: FiguresProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {figures.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View accessible style={styles.figure}>
            <Text variant="price" color="brandText" align="center">
              {value}
            </Text>
            <Text variant="small" color="muted" align="center">
              {label}
            </Text>
          </View>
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
