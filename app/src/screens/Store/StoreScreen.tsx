import MapPinDrawing from '@punnet/brand/drawings/map-pin.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DetailQueryView } from '../../components/DetailQueryView';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { useStore } from '../../features/stores/useStores';
import type { ScreenProps } from '../../libs/routes';
import { StoreDetail } from './StoreDetail';

export function StoreScreen({ route, navigation }: ScreenProps<'Store'>): ReactNode {
  const { t } = useTranslation();
  const query = useStore(route.params.storeId);

  const missingState = (
    <Screen toolbar={<Toolbar title={t('stores.detailTitle')} />}>
      <EmptyState
        drawing={MapPinDrawing}
        title={t('stores.missingTitle')}
        message={t('stores.missingMessage')}
      >
        <Button label={t('stores.showAll')} onPress={() => navigation.popTo('Stores')} />
      </EmptyState>
    </Screen>
  );

  return (
    <DetailQueryView title={t('stores.detailTitle')} query={query}>
      {store => (store ? <StoreDetail store={store} /> : missingState)}
    </DetailQueryView>
  );
}
