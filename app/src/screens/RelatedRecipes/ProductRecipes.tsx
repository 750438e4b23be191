import { spacing } from '@punnet/brand/tokens';
import { selectRecipesWithProduct } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TileGrid, TileGridSkeleton } from '../../components/TileGrid';
import { Toolbar } from '../../components/Toolbar';
import { formatProductRecipesTitle } from '../../features/recipes/recipeText';
import { RecipeTile } from '../../features/recipes/RecipeTile';
import { useRecipes } from '../../features/recipes/useRecipes';
import { NoRelatedRecipes } from './NoRelatedRecipes';

export function ProductRecipes({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRecipes();
  const recipes = selectRecipesWithProduct(query.data ?? [], productId);

  return (
    <Screen toolbar={<Toolbar title={formatProductRecipesTitle(recipes, productId, t)} />}>
      <View style={styles.body}>
        <QueryView query={query} skeleton={<TileGridSkeleton />}>
          {() => (
            <TileGrid
              items={recipes}
              renderTile={recipe => <RecipeTile recipe={recipe} />}
              emptyState={<NoRelatedRecipes />}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: spacing.md },
});
