import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer, Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { StoreFinder } from '../../features/stores/StoreFinder';
import { StoreRow } from '../../features/stores/StoreRow';
import { useSaveFavouriteStore } from '../../features/stores/useSaveFavouriteStore';
import type { ScreenProps } from '../../libs/routes';
import { useMember } from '../../services/useMember';

export function StorePickerScreen({ navigation }: ScreenProps<'StorePicker'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { saveFavouriteStore, pendingStoreId } = useSaveFavouriteStore(() => navigation.goBack());
  const selectedStoreId = pendingStoreId ?? member?.favouriteStoreId;

  return (
    <Screen toolbar={<Toolbar title={t('stores.myStore')} />}>
      <StoreFinder
        renderStore={store => (
          <StoreRow
            store={store}
            isSelected={store.id === selectedStoreId}
            onPress={() => saveFavouriteStore(store.id)}
          />
        )}
      />
      {member?.favouriteStoreId && (
        <Footer>
          <Button
            variant="outline"
            label={t('stores.useNearestStore')}
            isBusy={pendingStoreId === null}
            onPress={() => saveFavouriteStore(null)}
          />
        </Footer>
      )}
    </Screen>
  );
}
