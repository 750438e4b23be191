import { radii } from '@punnet/brand/tokens';
import { MAX_SERVINGS, MIN_SERVINGS } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';

interface ServingsStepperProps {
  value: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ value, onChange }: ServingsStepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  function changeServings(count: number): void {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t('recipes.servings', { count }));
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        label={t('recipes.fewerServings')}
        icon="remove"
        fill="page"
        isDisabled={value <= MIN_SERVINGS}
        onPress={() => changeServings(value - 1)}
      />
      <Text variant="label" align="center" style={styles.value}>
        {t('recipes.servings', { count: value })}
      </Text>
      <IconButton
        label={t('recipes.moreServings')}
        icon="add"
        fill="page"
        isDisabled={value >= MAX_SERVINGS}
        onPress={() => changeServings(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  stepper: { borderRadius: radii.pill, backgroundColor: colors.panel },
  // Wide enough for two digits, so that the buttons do not move between taps.
  value: { minWidth: isLargeText ? 168 : 84 },
}));
