import MagnifierDrawing from '@punnet/brand/drawings/magnifier.svg';
import { spacing } from '@punnet/brand/tokens';
import { type Department, filterProducts, type Product } from '@punnet/domain/products';
import partition from 'lodash/partition';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { TileGrid, TileGridSkeleton } from '../../components/TileGrid';
import { DepartmentTabs } from './DepartmentTabs';
import { useCatalogue } from './useCatalogue';
import { useFavouriteIds } from './useFavouriteIds';

interface ProductBrowserProps {
  renderTile: (product: Product, isFavourite: boolean) => ReactNode;
}

/** The catalogue as a grid with the favourites first, under department tabs and a search field. */
export function ProductBrowser({ renderTile }: ProductBrowserProps): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const [department, setDepartment] = useState<Department>();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const favouriteIds = useFavouriteIds().data;
  const favouriteIdSet = useMemo(() => new Set(favouriteIds), [favouriteIds]);
  const products = useMemo(() => {
    const matches = filterProducts(catalogue.data ?? [], { department, q: deferredSearchText });
    return partition(matches, product => favouriteIdSet.has(product.id)).flat();
  }, [catalogue.data, department, deferredSearchText, favouriteIdSet]);

  const emptyState = (
    <EmptyState
      drawing={MagnifierDrawing}
      title={t('products.noMatchTitle')}
      message={t('products.noMatchMessage')}
    >
      {department && (
        <Button
          variant="outline"
          label={t('products.searchAll')}
          onPress={() => setDepartment(undefined)}
        />
      )}
    </EmptyState>
  );

  return (
    <>
      <DepartmentTabs value={department} onChange={setDepartment} />
      <View style={styles.search}>
        <SearchField
          label={t('products.searchLabel')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <QueryView query={catalogue} skeleton={<TileGridSkeleton />}>
        {() => (
          <TileGrid
            key={department}
            items={products}
            renderTile={product => renderTile(product, favouriteIdSet.has(product.id))}
            emptyState={emptyState}
            onRefresh={catalogue.refetch}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
