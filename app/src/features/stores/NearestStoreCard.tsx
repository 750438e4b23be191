import MapPinDrawing from '@punnet/brand/drawings/map-pin.svg';
import StorefrontDrawing from '@punnet/brand/drawings/storefront.svg';
import type { Store } from '@punnet/domain/stores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawing } from '../../components/Drawing';
import { WideCard } from '../../components/WideCard';
import { useMember } from '../../services/useMember';
import { formatOpeningStatus, useOpeningStatus } from './OpeningStatusText';
import { useCurrentStore } from './useCurrentStore';

const DRAWING_WIDTH = 56;

function StoreCard({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useOpeningStatus(store);
  const isFavourite = useMember()?.favouriteStoreId === store.id;
  return (
    <WideCard
      art={<Drawing source={StorefrontDrawing} width={DRAWING_WIDTH} />}
      eyebrow={isFavourite ? t('stores.myStore') : t('stores.nearestStore')}
      title={store.name}
      detail={formatOpeningStatus(status, t)}
      onPress={() => navigation.navigate('Store', { storeId: store.id })}
    />
  );
}

/** The favourite or nearest store, or the way to find one while neither is known. */
export function NearestStoreCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useCurrentStore().data;

  if (store) {
    return <StoreCard store={store} />;
  }
  return (
    <WideCard
      art={<Drawing source={MapPinDrawing} width={DRAWING_WIDTH} />}
      eyebrow={t('stores.title')}
      title={t('stores.findStore')}
      detail={t('stores.findStoreDetail')}
      onPress={() => navigation.navigate('Stores')}
    />
  );
}
