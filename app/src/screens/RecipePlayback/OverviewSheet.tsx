import { listIngredientTotals, type Recipe } from '@punnet/domain/recipes';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTimerStore } from '../../features/recipes/RecipeTimersProvider';
import { StepSummary } from '../../features/recipes/StepSummary';
import { useFinishedTimer } from '../../features/recipes/TimerMonitor';
import { IngredientChips } from './IngredientChips';

interface OverviewSheetProps {
  recipe: Recipe;
  servings: number;
  currentOrder: number;
  onSelect: (order: number) => void;
  onClose: () => void;
}

export function OverviewSheet({
  recipe,
  servings,
  currentOrder,
  onSelect,
  onClose,
}: OverviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasFinishedTimer = useFinishedTimer(useTimerStore()) !== undefined;

  // The sheet would cover the timer's alert.
  useEffect(() => {
    if (hasFinishedTimer) {
      onClose();
    }
  }, [hasFinishedTimer, onClose]);

  return (
    <BottomSheet title={t('recipes.playback.overview')} onClose={onClose}>
      <Text variant="capitals" color="muted">
        {t('recipes.servings', { count: servings })}
      </Text>
      <IngredientChips ingredients={listIngredientTotals(recipe, servings)} />
      <Column>
        {recipe.steps.map(step => (
          <Touchable
            key={step.order}
            label={t('recipes.playback.goToStep', { order: step.order, text: step.text })}
            onPress={() => onSelect(step.order)}
          >
            <StepSummary step={step} isCurrent={step.order === currentOrder} />
          </Touchable>
        ))}
      </Column>
    </BottomSheet>
  );
}
