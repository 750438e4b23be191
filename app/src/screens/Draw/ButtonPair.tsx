import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../libs/theme';

/** Two buttons of equal width, stacked with large text. */
export function ButtonPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.cell}>{first}</View>
      <View style={styles.cell}>{second}</View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  pair: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  cell: isLargeText ? {} : { flex: 1 },
}));
