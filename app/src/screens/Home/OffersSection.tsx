import StorefrontDrawing from '@punnet/brand/drawings/storefront.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawing } from '../../components/Drawing';
import { Notice } from '../../components/Notice';
import { PromoBanner } from '../../components/PromoBanner';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { TileCarousel, TileCarouselSkeleton } from '../../components/TileCarousel';
import { OfferTile } from '../../features/offers/OfferTile';
import { type CurrentOffers, useCurrentOffers } from '../../features/offers/useCurrentOffers';

const CAROUSEL_OFFER_COUNT = 8;

function OffersCarousel({ store, offers }: CurrentOffers): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!store) {
    return (
      <PromoBanner
        eyebrow={t('offers.title')}
        title={t('offers.chooseStoreTitle')}
        actionLabel={t('stores.chooseStore')}
        art={<Drawing source={StorefrontDrawing} width={104} />}
        onPress={() => navigation.navigate('StorePicker')}
      />
    );
  }
  if (offers.length === 0) {
    return <Notice icon="pricetags-outline" message={t('offers.emptyMessage')} />;
  }
  return (
    <TileCarousel
      items={offers.slice(0, CAROUSEL_OFFER_COUNT)}
      renderTile={offer => <OfferTile offer={offer} />}
    />
  );
}

export function OffersSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCurrentOffers();

  return (
    <Column>
      <SectionHeader
        title={t('home.offersTitle')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Offers' }),
        }}
      />
      <QueryView isInline query={query} skeleton={<TileCarouselSkeleton />}>
        {currentOffers => <OffersCarousel {...currentOffers} />}
      </QueryView>
    </Column>
  );
}
