import { spacing } from '@punnet/brand/tokens';
import { type PurchaseMatch, rankRecipesByPurchases } from '@punnet/domain/recipes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/QueryView';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { PurchaseMatchCard } from '../../features/recipes/PurchaseMatchCard';
import { formatMinutes } from '../../features/recipes/recipeText';
import { useReceiptPurchases } from '../../features/recipes/useReceiptPurchases';
import { useRecipes } from '../../features/recipes/useRecipes';
import { NoRelatedRecipes } from './NoRelatedRecipes';

export function ReceiptRecipes({ receiptId }: { receiptId: string }): ReactNode {
  const { t } = useTranslation();
  const recipesQuery = useRecipes();
  const purchasesQuery = useReceiptPurchases(receiptId);

  function renderMatch({ item: match }: { item: PurchaseMatch }): ReactElement {
    const { course, minutes } = match.recipe;
    const eyebrow = `${t(`recipes.courses.${course}`)} · ${formatMinutes(minutes, t)}`;
    return (
      <View style={styles.row}>
        <PurchaseMatchCard match={match} receiptId={receiptId} eyebrow={eyebrow} />
      </View>
    );
  }

  return (
    <Screen toolbar={<Toolbar title={t('recipes.cookFromShop')} />}>
      <QueryView query={recipesQuery} skeleton={<ListSkeleton />}>
        {recipes => (
          <QueryView query={purchasesQuery} skeleton={<ListSkeleton />}>
            {purchases => (
              <RecyclingList
                data={rankRecipesByPurchases(recipes, purchases)}
                keyExtractor={match => match.recipe.id}
                renderItem={renderMatch}
                ListEmptyComponent={NoRelatedRecipes}
                contentContainerStyle={styles.list}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter },
  row: { paddingBottom: spacing.md },
});
