import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { StoreFinder } from '../../features/stores/StoreFinder';
import { StoreRow } from '../../features/stores/StoreRow';
import type { ScreenProps } from '../../libs/routes';

export function StoresScreen({ navigation }: ScreenProps<'Stores'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen toolbar={<Toolbar title={t('stores.title')} />}>
      <StoreFinder
        renderStore={store => (
          <StoreRow
            store={store}
            onPress={() => navigation.navigate('Store', { storeId: store.id })}
          />
        )}
      />
    </Screen>
  );
}
