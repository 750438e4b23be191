import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../libs/theme';

interface AmountRowProps {
  /** Keeps its full width at the end of the row, or goes underneath with large text. */
  amount: ReactNode;
  children: ReactNode;
}

/** A description and its amount, as on a receipt. */
export function AmountRow({ amount, children }: AmountRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.description}>{children}</View>
      {amount}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', columnGap: spacing.sm },
  description: isLargeText ? {} : { flex: 1 },
}));
