import type { Recipe } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Footer, Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { useRecipeTimers } from '../../features/recipes/RecipeTimersProvider';
import type { RecipeTimer } from '../../features/recipes/timerStore';
import { OverviewSheet } from './OverviewSheet';
import { StepButtons } from './StepButtons';
import { StepPage } from './StepPage';
import { StepProgress } from './StepProgress';
import { TimerLink } from './TimerLink';

/** A cook who left during a timer comes back to its step. */
function getInitialStepOrder(timers: RecipeTimer[]): number {
  const runningTimers = timers.filter(timer => timer.countdown.status === 'running');
  return Math.max(1, ...runningTimers.map(timer => timer.stepOrder));
}

interface PlaybackProps {
  initialRecipe: Recipe;
  servings: number;
}

export function Playback({ initialRecipe, servings }: PlaybackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A snapshot, so that an editor's update does not change the steps during cooking.
  const [recipe] = useState(initialRecipe);
  const stepCount = recipe.steps.length;
  const timers = useRecipeTimers(recipe.id).filter(timer => timer.stepOrder <= stepCount);
  const [order, setOrder] = useState(() => getInitialStepOrder(timers));
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const step = recipe.steps[order - 1];

  function selectOverviewStep(selectedOrder: number): void {
    setOrder(selectedOrder);
    setIsOverviewOpen(false);
  }

  const toolbar = (
    <Toolbar
      title={recipe.title}
      leading={
        <IconButton label={t('common.close')} icon="close" onPress={() => navigation.goBack()} />
      }
      action={
        <IconButton
          label={t('recipes.playback.overview')}
          icon="list"
          onPress={() => setIsOverviewOpen(true)}
        />
      }
    />
  );

  return (
    <Screen toolbar={toolbar}>
      <StepProgress order={order} stepCount={stepCount} />
      {step && <StepPage key={order} recipe={recipe} step={step} servings={servings} />}
      <Footer>
        {timers
          .filter(timer => timer.stepOrder !== order)
          .map(timer => (
            <TimerLink
              key={timer.stepOrder}
              timer={timer}
              onPress={() => setOrder(timer.stepOrder)}
            />
          ))}
        <StepButtons
          order={order}
          stepCount={stepCount}
          onChange={setOrder}
          onFinish={() => navigation.goBack()}
        />
      </Footer>
      {isOverviewOpen && (
        <OverviewSheet
          recipe={recipe}
          servings={servings}
          currentOrder={order}
          onSelect={selectOverviewStep}
          onClose={() => setIsOverviewOpen(false)}
        />
      )}
    </Screen>
  );
}
