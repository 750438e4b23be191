import { getMonth } from '@punnet/domain/calendar';
import { isInSeason } from '@punnet/domain/products';
import type { Recipe } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { Headline } from '../../components/Headline';
import { HeroPicture, HeroScreen } from '../../components/HeroScreen';
import { Footer } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { StepSummary } from '../../features/recipes/StepSummary';
import { formatMinutes } from '../../features/recipes/recipeText';
import { useChainToday } from '../../services/useServerTime';
import { IngredientList } from './IngredientList';
import { ServingsStepper } from './ServingsStepper';

interface RecipeDetailProps {
  recipe: Recipe;
  /** The receipt that the recipe was opened from. */
  receiptId: string | undefined;
}

export function RecipeDetail({ recipe, receiptId }: RecipeDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = getMonth(useChainToday());
  const [servings, setServings] = useState(recipe.servings);
  const allergenNames = recipe.allergens.map(allergen => t(`recipes.allergens.${allergen}`));

  const footer = (
    <Footer>
      <Button
        icon="play"
        label={t('recipes.play')}
        onPress={() => navigation.navigate('RecipePlayback', { recipeId: recipe.id, servings })}
      />
    </Footer>
  );

  return (
    <HeroScreen
      title={recipe.title}
      tint={recipe.department}
      hero={<HeroPicture image={recipe.image} tint={recipe.department} />}
      footer={footer}
    >
      <Column gap="sm">
        <Row wrap gap="sm">
          <Chip label={t(`recipes.courses.${recipe.course}`)} />
          {isInSeason(recipe, month) && <Chip tone="good" label={t('products.inSeason')} />}
        </Row>
        <Headline title={recipe.title} message={recipe.description} />
      </Column>
      <Fact
        icon="time-outline"
        label={t('recipes.totalTime')}
        value={formatMinutes(recipe.minutes, t)}
      />
      <Fact
        icon="alert-circle-outline"
        label={t('recipes.allergensLabel')}
        value={allergenNames.join(', ') || t('recipes.noAllergens')}
      />
      <Column gap="xs">
        <Row spread wrap gap="sm">
          <Text role="heading" variant="heading">
            {t('recipes.ingredients')}
          </Text>
          <ServingsStepper value={servings} onChange={setServings} />
        </Row>
        <IngredientList recipe={recipe} servings={servings} receiptId={receiptId} />
      </Column>
      <Column>
        <SectionHeader title={t('recipes.steps')} />
        {recipe.steps.map(step => (
          <StepSummary key={step.order} step={step} />
        ))}
      </Column>
    </HeroScreen>
  );
}
