import { type Recipe, scaleIngredients, type Step } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../libs/theme';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { useIsShortWindow } from '../../libs/useIsShortWindow';
import { IngredientChips } from './IngredientChips';
import { StepMedia } from './StepMedia';
import { StepTimer } from './StepTimer';

interface StepPageProps {
  recipe: Recipe;
  step: Step;
  servings: number;
}

export function StepPage({ recipe, step, servings }: StepPageProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isCompact = useIsShortWindow() || isLargeText;
  const heading = t('recipes.playback.progress', {
    order: step.order,
    stepCount: recipe.steps.length,
  });
  const ingredients = scaleIngredients(recipe, servings);
  const stepIngredients = step.ingredientIndexes.flatMap(index => ingredients[index] ?? []);
  const media = <StepMedia recipe={recipe} step={step} isCompact={isCompact} />;
  // Where space is short, the timer matters more than the picture.
  const isMediaLast = isCompact && step.timerSec !== null;

  // A screen reader's focus stays on the Next button.
  useAnnouncement(`${heading}. ${step.text}`);

  return (
    <ScrollBody>
      {!isMediaLast && media}
      <Column gap="xs">
        <Text role="heading" variant="capitals" color="brandText">
          {heading}
        </Text>
        <Text variant="instruction">{step.text}</Text>
      </Column>
      {stepIngredients.length > 0 && <IngredientChips ingredients={stepIngredients} />}
      {step.timerSec !== null && (
        <StepTimer recipe={recipe} step={step} durationSeconds={step.timerSec} />
      )}
      {isMediaLast && media}
    </ScrollBody>
  );
}
