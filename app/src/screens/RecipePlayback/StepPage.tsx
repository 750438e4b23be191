import { type Recipe, scaleIngredients, type Step } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../libs/useAnnouncement';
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
  const heading = t('recipes.playback.progress', {
    order: step.order,
    stepCount: recipe.steps.length,
  });
  const ingredients = scaleIngredients(recipe, servings);
  const stepIngredients = step.ingredientIndexes.flatMap(index => ingredients[index] ?? []);

  // A screen reader's focus stays on the Next button.
  useAnnouncement(`${heading}. ${step.text}`);

  return (
    <ScrollBody>
      <StepMedia recipe={recipe} step={step} />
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
    </ScrollBody>
  );
}
