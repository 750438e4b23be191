import PriceTagDrawing from '@punnet/brand/drawings/price-tag.svg';
import { filterOffers, type Offer } from '@punnet/domain/offers';
import type { Department } from '@punnet/domain/products';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { TileGrid, TileGridSkeleton } from '../../components/TileGrid';
import { TabToolbar } from '../../components/Toolbar';
import { OffersGate } from '../../features/offers/OffersGate';
import { OfferTile } from '../../features/offers/OfferTile';
import { useCurrentOffers } from '../../features/offers/useCurrentOffers';
import { DepartmentTabs } from '../../features/products/DepartmentTabs';
import { StoreBar } from './StoreBar';

function renderOfferTile(offer: Offer): ReactNode {
  return <OfferTile offer={offer} />;
}

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCurrentOffers();
  const [department, setDepartment] = useState<Department>();

  const skeleton = (
    <>
      <ListSkeleton rowCount={2} rowHeight={22} />
      <TileGridSkeleton />
    </>
  );
  const emptyState = (
    <EmptyState
      drawing={PriceTagDrawing}
      title={t('offers.emptyTitle')}
      message={t('offers.emptyMessage')}
    >
      {department && (
        <Button
          variant="outline"
          label={t('offers.showAll')}
          onPress={() => setDepartment(undefined)}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen toolbar={<TabToolbar title={t('offers.title')} />}>
      <OffersGate query={query} skeleton={skeleton}>
        {(store, offers) => (
          <>
            <DepartmentTabs value={department} onChange={setDepartment} />
            <StoreBar store={store} offers={offers} />
            <TileGrid
              // A new department starts at the top.
              key={department}
              items={filterOffers(offers, { department })}
              renderTile={renderOfferTile}
              emptyState={emptyState}
              onRefresh={query.refetch}
            />
          </>
        )}
      </OffersGate>
    </Screen>
  );
}
