import { getMonth } from '@punnet/domain/calendar';
import { selectSeasonalRecipes } from '@punnet/domain/recipes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { TileCarousel, TileCarouselSkeleton } from '../../components/TileCarousel';
import { useChainToday } from '../../services/useServerTime';
import { RecipeTile } from './RecipeTile';
import { useRecipes } from './useRecipes';

const CAROUSEL_RECIPE_COUNT = 8;

export function SeasonalRecipesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecipes();
  const month = getMonth(useChainToday());
  const recipes = selectSeasonalRecipes(query.data ?? [], month).slice(0, CAROUSEL_RECIPE_COUNT);

  if (query.data && recipes.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeader
        title={t('recipes.seasonalTitle')}
        action={{
          label: t('common.seeAll'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Kitchen', params: { section: 'recipes' } }),
        }}
      />
      <QueryView isInline query={query} skeleton={<TileCarouselSkeleton />}>
        {() => (
          <TileCarousel items={recipes} renderTile={recipe => <RecipeTile recipe={recipe} />} />
        )}
      </QueryView>
    </Column>
  );
}
