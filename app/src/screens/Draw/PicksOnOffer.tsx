import type { BasketItem } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { TileCarousel } from '../../components/TileCarousel';
import { OfferTile } from '../../features/offers/OfferTile';
import { useOffersByProduct } from '../../features/offers/useOffersByProduct';

export function PicksOnOffer({ basket }: { basket: BasketItem[] }): ReactNode {
  const { t } = useTranslation();
  const offersByProduct = useOffersByProduct();
  const offers = basket.flatMap(item => offersByProduct.get(item.id) ?? []);
  if (offers.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeader title={t('draws.picksOnOffer')} />
      <TileCarousel items={offers} renderTile={offer => <OfferTile offer={offer} />} />
    </Column>
  );
}
