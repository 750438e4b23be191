import type { Product } from '@punnet/domain/products';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '../../components/Fact';
import { useOffersByProduct } from '../../features/offers/useOffersByProduct';
import { formatUnit } from '../../features/products/productText';
import { useChain } from '../../services/useChain';

export function PriceFact({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const navigation = useNavigation();
  const offer = useOffersByProduct().get(product.id);
  const price = formatMoney((offer ?? product).priceCents);
  const separator = product.unit === 'kg' || product.unit === 'each' ? ' ' : ' · ';

  return (
    <Fact
      icon="pricetag-outline"
      label={offer ? t('offers.memberOffer') : t('products.usualPrice')}
      value={price + separator + formatUnit(product.unit, t)}
      onPress={offer && (() => navigation.navigate('Offer', { offerId: offer.id }, { pop: true }))}
    />
  );
}
