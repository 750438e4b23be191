import type { Offer } from '@punnet/domain/offers';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureTile } from '../../components/PictureTile';
import { useChain } from '../../services/useChain';
import { AddToListIconButton } from '../list/AddToListButtons';
import { formatOriginAndUnit, formatUnit } from '../products/productText';
import { DiscountBadge } from './DiscountBadge';
import { OfferPrice } from './OfferPrice';

interface OfferTileProps {
  offer: Offer;
  /** The store that runs the offer, by default the member's. */
  storeId?: string;
}

export const OfferTile = memo(function OfferTile({ offer, storeId }: OfferTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const navigation = useNavigation();

  return (
    <PictureTile
      image={offer.product.image}
      tint={offer.department}
      title={offer.title}
      subtitle={formatOriginAndUnit(offer.product, t)}
      label={t('offers.tileLabel', {
        title: offer.title,
        price: formatMoney(offer.priceCents),
        unit: formatUnit(offer.product.unit, t),
        regularPrice: formatMoney(offer.regularPriceCents),
      })}
      badge={<DiscountBadge offer={offer} />}
      action={<AddToListIconButton product={offer.product} />}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id, storeId })}
    >
      <OfferPrice offer={offer} />
    </PictureTile>
  );
});
