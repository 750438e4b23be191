import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailQueryView } from '../../components/DetailQueryView';
import { useRecipe } from '../../features/recipes/useRecipes';
import type { ScreenProps } from '../../libs/routes';
import { useKeepAwake } from '../../services/useKeepAwake';
import { Playback } from './Playback';

export function RecipePlaybackScreen({ route }: ScreenProps<'RecipePlayback'>): ReactNode {
  const { recipeId, servings } = route.params;
  const { t } = useTranslation();
  const query = useRecipe(recipeId);
  useKeepAwake();

  return (
    <DetailQueryView title={t('recipes.detailTitle')} query={query}>
      {recipe => <Playback initialRecipe={recipe} servings={servings} />}
    </DetailQueryView>
  );
}
