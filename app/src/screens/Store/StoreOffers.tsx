import PriceTagDrawing from '@punnet/brand/drawings/price-tag.svg';
import { type Store, storeRoutes } from '@punnet/domain/stores';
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
import { useCurrentOffers } from '../../features/offers/useCurrentOffers';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';

function NoOffersNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice icon="pricetags-outline" message={t('offers.emptyMessage')} />;
}

function MemberOffers({ storeId }: { storeId: string }): ReactNode {
  const query = useCurrentOffers(storeId);
  return (
    <QueryView isInline query={query} skeleton={<TileCarouselSkeleton />}>
      {({ offers }) =>
        offers.length === 0 ? (
          <NoOffersNotice />
        ) : (
          <TileCarousel
            items={offers}
            renderTile={offer => <OfferTile offer={offer} storeId={storeId} />}
          />
        )
      }
    </QueryView>
  );
}

function GuestOffers({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(storeRoutes.countStoreOffers, { params: { id: storeId } });
  return (
    <QueryView isInline query={query} skeleton={<TileCarouselSkeleton />}>
      {({ count }) => (
        <PromoBanner
          eyebrow={t('offers.joinTitle')}
          title={count === 0 ? t('offers.emptyMessage') : t('stores.offerCount', { count })}
          actionLabel={t('stores.join')}
          art={<Drawing source={PriceTagDrawing} width={88} />}
          onPress={() => navigation.navigate('Authentication', { intent: 'signUp' })}
        />
      )}
    </QueryView>
  );
}

export function StoreOffers({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Column>
      <SectionHeader title={t('stores.offers')} />
      {member ? <MemberOffers storeId={store.id} /> : <GuestOffers storeId={store.id} />}
    </Column>
  );
}
