import { radii, spacing } from '@punnet/brand/tokens';
import type { Step } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';
import { formatTimerDuration } from './recipeText';

interface StepSummaryProps {
  step: Step;
  isCurrent?: boolean;
}

/** One row of a numbered list of steps. */
export function StepSummary({ step, isCurrent = false }: StepSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={[styles.disc, isCurrent && styles.currentDisc]}>
        <Text variant="smallStrong" color={isCurrent ? 'onBrand' : 'brandText'}>
          {step.order}
        </Text>
      </View>
      <Column fill gap="xs">
        <Text>{step.text}</Text>
        {step.timerSec !== null && (
          <Row gap="xs">
            <Icon name="timer-outline" size={16} color="brandText" />
            <Text variant="smallStrong" color="brandText">
              {formatTimerDuration(step.timerSec, t)}
            </Text>
          </Row>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  disc: {
    width: isLargeText ? 44 : 26,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
  currentDisc: { backgroundColor: colors.brand },
}));
