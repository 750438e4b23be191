import { radii, spacing } from '@punnet/brand/tokens';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../../components/Stack';
import { createStyles } from '../../libs/theme';

interface StepProgressProps {
  order: number;
  stepCount: number;
}

/** Hidden from screen readers, because the step's heading says the same. */
export function StepProgress({ order, stepCount }: StepProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.bar}>
      {times(stepCount, index => (
        <View key={index} style={[styles.segment, index < order && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.brand },
}));
