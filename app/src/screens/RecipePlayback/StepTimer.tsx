import { radii, spacing } from '@punnet/brand/tokens';
import { SECOND_MS } from '@punnet/domain/calendar';
import {
  createCountdown,
  formatCountdown,
  getRemainingSeconds,
  type Recipe,
  type Step,
} from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRecipeTimers, useTimerStore } from '../../features/recipes/RecipeTimersProvider';
import { createStyles } from '../../libs/theme';
import { useServerTime } from '../../services/useServerTime';

interface StepTimerProps {
  recipe: Recipe;
  step: Step;
  durationSeconds: number;
}

export function StepTimer({ recipe, step, durationSeconds }: StepTimerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const store = useTimerStore();
  const now = useServerTime(SECOND_MS);
  const startedTimer = useRecipeTimers(recipe.id).find(({ stepOrder }) => stepOrder === step.order);
  const timer = startedTimer ?? {
    recipeId: recipe.id,
    stepOrder: step.order,
    recipeTitle: recipe.title,
    label: step.timerLabel ?? t('recipes.timer.defaultLabel'),
    countdown: createCountdown(durationSeconds),
  };
  const { label, countdown } = timer;
  const isRunning = countdown.status === 'running';
  const remainingSeconds = getRemainingSeconds(countdown, now);
  const toggleTimer = isRunning ? store.pauseTimer : store.startTimer;

  return (
    <Panel style={styles.panel}>
      <Column fill accessible role="timer">
        <Text variant="small" color="muted">
          {startedTimer && !isRunning ? t('recipes.timer.paused', { label }) : label}
        </Text>
        <Text variant="timer" numberOfLines={1} adjustsFontSizeToFit style={styles.digits}>
          {formatCountdown(remainingSeconds)}
        </Text>
      </Column>
      {startedTimer && (
        <IconButton
          label={t('recipes.timer.reset')}
          icon="refresh"
          fill="page"
          onPress={() => store.removeTimer(timer)}
        />
      )}
      {remainingSeconds > 0 && (
        <Touchable
          label={isRunning ? t('recipes.timer.pause') : t('recipes.timer.start')}
          onPress={() => toggleTimer(timer)}
          style={styles.toggle}
        >
          <Icon name={isRunning ? 'pause' : 'play'} size={26} color="onBrand" />
        </Touchable>
      )}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  digits: { fontVariant: ['tabular-nums'] },
  toggle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
