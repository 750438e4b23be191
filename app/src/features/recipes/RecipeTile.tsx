import type { Recipe } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { PictureTile } from '../../components/PictureTile';
import { formatMinutes } from './recipeText';

export const RecipeTile = memo(function RecipeTile({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = t(`recipes.courses.${recipe.course}`);
  const duration = formatMinutes(recipe.minutes, t);

  return (
    <PictureTile
      image={recipe.image}
      tint={recipe.department}
      title={recipe.title}
      subtitle={`${course} · ${t('recipes.servings', { count: recipe.servings })}`}
      label={`${recipe.title}, ${course}, ${duration}`}
      badge={<Chip tone="page" label={duration} />}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
    />
  );
});
