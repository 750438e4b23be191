import StorefrontDrawing from '@punnet/brand/drawings/storefront.svg';
import { formatDate } from '@punnet/domain/format';
import type { ListedStore, Store } from '@punnet/domain/stores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { HeroDrawing, HeroScreen } from '../../components/HeroScreen';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { formatOpeningStatus, useOpeningStatus } from '../../features/stores/OpeningStatusText';
import { formatDistance, listAddressLines } from '../../features/stores/storeText';
import { useSaveFavouriteStore } from '../../features/stores/useSaveFavouriteStore';
import { useMember } from '../../services/useMember';
import { OpeningHours } from './OpeningHours';
import { StoreOffers } from './StoreOffers';

const HERO_HEIGHT = 190;

function FavouriteStoreFooter({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const member = useMember();
  const { saveFavouriteStore, pendingStoreId } = useSaveFavouriteStore(() =>
    toast.show({ message: t('stores.storeSaved', { name: store.name }) }),
  );

  if (!member || member.favouriteStoreId === store.id) {
    return null;
  }
  return (
    <Footer>
      <Button
        label={t('stores.makeMyStore')}
        isBusy={pendingStoreId === store.id}
        onPress={() => saveFavouriteStore(store.id)}
      />
    </Footer>
  );
}

export function StoreDetail({ store }: { store: ListedStore }): ReactNode {
  const { t } = useTranslation();
  const status = useOpeningStatus(store);
  const isFavourite = useMember()?.favouriteStoreId === store.id;

  return (
    <HeroScreen
      title={store.name}
      tint="peach"
      hero={<HeroDrawing source={StorefrontDrawing} height={HERO_HEIGHT} />}
      footer={<FavouriteStoreFooter store={store} />}
    >
      <Column gap="sm">
        <Row wrap gap="sm">
          <Chip
            label={formatOpeningStatus(status, t)}
            tone={status.kind === 'open' ? 'good' : 'peach'}
          />
          {store.distanceKm !== undefined && (
            <Chip label={formatDistance(store.distanceKm, t)} tone="neutral" />
          )}
          {isFavourite && <Chip label={t('stores.myStore')} tone="brand" />}
        </Row>
        <Text role="heading" variant="display">
          {store.name}
        </Text>
      </Column>
      <Fact
        icon="location-outline"
        label={t('stores.address')}
        value={listAddressLines(store).join('\n')}
      />
      {status.kind === 'closedToday' && status.nextOpening && (
        <Fact
          icon="time-outline"
          label={t('stores.nextOpening')}
          value={t('stores.dateAndTime', {
            date: formatDate(status.nextOpening.date, 'weekdayDayMonth'),
            time: status.nextOpening.time,
          })}
        />
      )}
      {store.notices.map(notice => (
        <Notice key={notice} icon="megaphone-outline" message={notice} />
      ))}
      <OpeningHours store={store} />
      <StoreOffers store={store} />
    </HeroScreen>
  );
}
