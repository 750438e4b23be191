import StopwatchDrawing from '@punnet/brand/drawings/stopwatch.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { OffersGate } from '../../features/offers/OffersGate';
import { useCurrentOffers } from '../../features/offers/useCurrentOffers';
import type { ScreenProps } from '../../libs/routes';
import { OfferDetail } from './OfferDetail';

export function OfferScreen({ route, navigation }: ScreenProps<'Offer'>): ReactNode {
  const { t } = useTranslation();
  const query = useCurrentOffers(route.params.storeId);
  const store = query.data?.store;
  const offer = query.data?.offers.find(candidate => candidate.id === route.params.offerId);

  if (store && offer) {
    return <OfferDetail offer={offer} store={store} />;
  }
  return (
    <Screen toolbar={<Toolbar title={t('offers.detailTitle')} />}>
      <OffersGate query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            drawing={StopwatchDrawing}
            title={t('offers.endedTitle')}
            message={t('offers.endedMessage')}
          >
            <Button
              label={t('offers.showAll')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Offers' })}
            />
          </EmptyState>
        )}
      </OffersGate>
    </Screen>
  );
}
