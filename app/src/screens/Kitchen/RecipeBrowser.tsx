import CookingPotDrawing from '@punnet/brand/drawings/cooking-pot.svg';
import MagnifierDrawing from '@punnet/brand/drawings/magnifier.svg';
import { spacing } from '@punnet/brand/tokens';
import { type Course, COURSES, filterRecipes, type Recipe } from '@punnet/domain/recipes';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterTabs } from '../../components/FilterTabs';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { TileGrid, TileGridSkeleton } from '../../components/TileGrid';
import { RecipeTile } from '../../features/recipes/RecipeTile';
import { useRecipes } from '../../features/recipes/useRecipes';

function renderRecipeTile(recipe: Recipe): ReactNode {
  return <RecipeTile recipe={recipe} />;
}

/** The recipes as a grid, under course tabs and a search field. */
export function RecipeBrowser(): ReactNode {
  const { t } = useTranslation();
  const query = useRecipes();
  const [course, setCourse] = useState<Course>();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const recipes = useMemo(
    () => filterRecipes(query.data ?? [], { course, q: deferredSearchText }),
    [query.data, course, deferredSearchText],
  );

  const courseOptions = [
    { value: undefined, label: t('common.all') },
    ...COURSES.map(value => ({ value, label: t(`recipes.courseTabs.${value}`) })),
  ];
  const allCoursesButton = course && (
    <Button variant="outline" label={t('recipes.searchAll')} onPress={() => setCourse(undefined)} />
  );
  const emptyState = deferredSearchText ? (
    <EmptyState
      drawing={MagnifierDrawing}
      title={t('recipes.noMatchTitle')}
      message={t('recipes.noMatchMessage')}
    >
      {allCoursesButton}
    </EmptyState>
  ) : (
    <EmptyState
      drawing={CookingPotDrawing}
      title={t('recipes.emptyTitle')}
      message={t('recipes.emptyMessage')}
    >
      {allCoursesButton}
    </EmptyState>
  );

  return (
    <>
      <FilterTabs options={courseOptions} value={course} onChange={setCourse} />
      <View style={styles.search}>
        <SearchField label={t('recipes.searchLabel')} value={searchText} onChange={setSearchText} />
      </View>
      <QueryView query={query} skeleton={<TileGridSkeleton />}>
        {() => (
          <TileGrid
            key={course}
            items={recipes}
            renderTile={renderRecipeTile}
            emptyState={emptyState}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
