import StorefrontDrawing from '@punnet/brand/drawings/storefront.svg';
import { spacing } from '@punnet/brand/tokens';
import { type ListedStore, searchStores } from '@punnet/domain/stores';
import type { FlashListRef } from '@shopify/flash-list';
import partition from 'lodash/partition';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RecyclingList } from '../../components/RecyclingList';
import { SearchField } from '../../components/SearchField';
import { ListSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useMember } from '../../services/useMember';
import { LocationPrompt } from './LocationPrompt';
import { PlaceSearchStatus } from './PlaceSearchStatus';
import { usePlaceSearch } from './usePlaceSearch';
import { useStores } from './useStores';

interface StoreFinderProps {
  renderStore: (store: ListedStore) => ReactElement;
}

/** The store list under its search field. Offline, the search matches the stores' own addresses. */
export function StoreFinder({ renderStore }: StoreFinderProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListedStore>>(null);
  const [input, setInput] = useState('');
  const search = usePlaceSearch(input);
  const storesQuery = useStores();
  const refreshControl = useRefreshControl(storesQuery.refetch);
  const { items, isUnknownPlace } = searchStores(storesQuery.data ?? [], search.text, search.place);
  const favouriteStoreId = useMember()?.favouriteStoreId;
  const isSortedByDistance = items.some(store => store.distanceKm !== undefined);
  const stores = isSortedByDistance
    ? items
    : partition(items, store => store.id === favouriteStoreId).flat();

  function changeInput(text: string): void {
    setInput(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.searchField}>
        <SearchField label={t('stores.searchLabel')} value={input} onChange={changeInput} />
      </View>
      <QueryView query={storesQuery} skeleton={<ListSkeleton />}>
        {() => (
          <RecyclingList
            ref={listRef}
            data={stores}
            keyExtractor={store => store.id}
            renderItem={({ item }) => renderStore(item)}
            ListHeaderComponent={
              <Column gap="xs" style={styles.header}>
                {search.text === '' ? (
                  <LocationPrompt />
                ) : (
                  <PlaceSearchStatus search={search} isUnknownPlace={isUnknownPlace} />
                )}
              </Column>
            }
            ListEmptyComponent={
              <EmptyState
                drawing={StorefrontDrawing}
                title={t('stores.emptyTitle')}
                message={t('stores.emptyMessage')}
              />
            }
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter },
});
