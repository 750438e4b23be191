import { formatDate } from '@punnet/domain/format';
import type { Offer } from '@punnet/domain/offers';
import type { Product } from '@punnet/domain/products';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '../../components/Fact';
import { formatUnit } from '../../features/products/productText';
import { useChain } from '../../services/useChain';

export function PriceFact({ product, offer }: { product: Product; offer?: Offer }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const navigation = useNavigation();
  const separator = product.unit === 'kg' || product.unit === 'each' ? ' ' : ' · ';
  const price =
    formatMoney((offer ?? product).priceCents) + separator + formatUnit(product.unit, t);

  if (!offer) {
    return <Fact icon="pricetag-outline" label={t('products.usualPrice')} value={price} />;
  }
  return (
    <Fact
      icon="pricetag-outline"
      label={t('offers.memberOfferUntil', { date: formatDate(offer.validTo, 'dayMonth') })}
      value={t('offers.priceAndRegularPrice', {
        price,
        regularPrice: formatMoney(offer.regularPriceCents),
      })}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id }, { pop: true })}
    />
  );
}
