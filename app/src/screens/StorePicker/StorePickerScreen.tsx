import MagnifierDrawing from '@punnet/brand/drawings/magnifier.svg';
import { spacing } from '@punnet/brand/tokens';
import { createSearchMatcher, normalizeSearchText } from '@punnet/domain/search';
import { sortByDistance, type Store, storeRoutes } from '@punnet/domain/stores';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { ListSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { useToast } from '../../components/Toast';
import { Toolbar } from '../../components/Toolbar';
import { useUpdateMember } from '../../features/account/useUpdateMember';
import { StoreRow } from '../../features/stores/StoreRow';
import { usePosition } from '../../features/stores/usePosition';
import type { ScreenProps } from '../../libs/routes';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';

export function StorePickerScreen({ navigation }: ScreenProps<'StorePicker'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const member = useMember();
  const updateMember = useUpdateMember();
  const storesQuery = useApiQuery(storeRoutes.listStores, { query: {} });
  const { permission, position, isLocating, requestPosition } = usePosition();
  const [searchText, setSearchText] = useState('');
  const canAskForPosition = permission === 'undetermined';

  function selectStore(store: Store): void {
    updateMember.mutate(
      { favouriteStoreId: store.id },
      {
        onSuccess: () => navigation.goBack(),
        onError: error => toast.showError(error, () => selectStore(store)),
      },
    );
  }

  function getVisibleStores(stores: Store[]): Store[] {
    const matchesSearch = createSearchMatcher(searchText);
    return (position ? sortByDistance(stores, position) : stores).filter(store =>
      matchesSearch(normalizeSearchText(`${store.name} ${store.city} ${store.postcode}`)),
    );
  }

  return (
    <Screen toolbar={<Toolbar title={t('stores.pickerTitle')} />}>
      <Column gap="sm" style={styles.header}>
        <SearchField label={t('stores.filterLabel')} value={searchText} onChange={setSearchText} />
        {canAskForPosition && (
          <Button
            variant="link"
            isCompact
            icon="navigate-outline"
            label={t('stores.useLocation')}
            onPress={() => void requestPosition()}
          />
        )}
        {!canAskForPosition && !position && !isLocating && (
          <Notice icon="navigate-outline" message={t('stores.locationUnavailable')} />
        )}
      </Column>
      <QueryView query={storesQuery} skeleton={<ListSkeleton />}>
        {({ items }) => (
          <FlashList
            data={getVisibleStores(items)}
            keyExtractor={store => store.id}
            renderItem={({ item: store }) => (
              <StoreRow
                store={store}
                isSelected={store.id === member?.favouriteStoreId}
                onPress={() => selectStore(store)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                drawing={MagnifierDrawing}
                title={t('stores.noMatchTitle')}
                message={t('stores.noMatchMessage')}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  list: { paddingHorizontal: spacing.gutter },
});
