import { spacing } from '@punnet/brand/tokens';
import { COLLECTION_PERIOD_DAYS } from '@punnet/domain/draws';
import { sortByDistance, type Store, storeRoutes } from '@punnet/domain/stores';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { QueryView } from '../../components/QueryView';
import { RecyclingList } from '../../components/RecyclingList';
import { Footer } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { StoreRow } from '../../features/stores/StoreRow';
import { useCurrentStore } from '../../features/stores/useCurrentStore';
import { useIsOnline } from '../../libs/network';
import { useApiQuery } from '../../services/apiQueries';

interface ClaimFormProps {
  isBusy: boolean;
  onSubmit: (storeId: string) => void;
}

/** Starts with the member's own store selected, followed by its neighbours. */
export function ClaimForm({ isBusy, onSubmit }: ClaimFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const storesQuery = useApiQuery(storeRoutes.listStores, { query: {} });
  const currentStore = useCurrentStore().data;
  const [chosenStore, setChosenStore] = useState<Store>();
  const selectedStore = chosenStore ?? currentStore;

  return (
    <QueryView query={storesQuery} skeleton={<ListSkeleton />}>
      {({ items }) => (
        <>
          <RecyclingList
            data={currentStore ? sortByDistance(items, currentStore) : items}
            keyExtractor={store => store.id}
            renderItem={({ item: store }) => (
              <StoreRow
                store={{ ...store, distanceKm: undefined }}
                isSelected={store.id === selectedStore?.id}
                onPress={() => setChosenStore(store)}
              />
            )}
            ListHeaderComponent={
              <Headline
                title={t('draws.claim.heading')}
                message={t('draws.claim.message', { dayCount: COLLECTION_PERIOD_DAYS })}
              />
            }
            contentContainerStyle={styles.list}
          />
          <Footer>
            <Button
              variant="brand"
              label={
                selectedStore
                  ? t('draws.claim.confirm', { store: selectedStore.name })
                  : t('draws.claim.chooseStore')
              }
              isDisabled={!selectedStore || !isOnline}
              isBusy={isBusy}
              onPress={() => selectedStore && onSubmit(selectedStore.id)}
            />
          </Footer>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter },
});
