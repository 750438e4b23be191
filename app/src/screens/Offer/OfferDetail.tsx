import { formatDate } from '@punnet/domain/format';
import type { Offer } from '@punnet/domain/offers';
import type { Store } from '@punnet/domain/stores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { HeroPicture, HeroScreen } from '../../components/HeroScreen';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { AddToListButton } from '../../features/list/AddToListButtons';
import { DiscountBadge } from '../../features/offers/DiscountBadge';
import { OfferPrice } from '../../features/offers/OfferPrice';
import { formatUnit } from '../../features/products/productText';
import { useChain } from '../../services/useChain';

export function OfferDetail({ offer, store }: { offer: Offer; store: Store }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const navigation = useNavigation();
  const { product } = offer;

  return (
    <HeroScreen
      title={offer.title}
      tint={offer.department}
      hero={<HeroPicture image={product.image} tint={offer.department} />}
      footer={
        <Footer>
          <AddToListButton product={product} />
        </Footer>
      }
    >
      <Column gap="sm">
        <Row wrap gap="sm">
          <DiscountBadge offer={offer} />
          <Chip label={t('offers.memberOffer')} />
          <Chip tone="neutral" label={t(`common.departments.${offer.department}`)} />
        </Row>
        <Text role="heading" variant="display">
          {offer.title}
        </Text>
        {offer.title !== product.name && <Text variant="bodyStrong">{product.name}</Text>}
        <OfferPrice offer={offer} isLarge>
          <Text color="muted">{formatUnit(product.unit, t)}</Text>
        </OfferPrice>
        <Text color="muted">{product.description}</Text>
      </Column>
      <Fact
        icon="pricetag-outline"
        label={product.unit === 'kg' ? t('offers.youSavePerKg') : t('offers.youSave')}
        value={t('offers.saving', {
          amount: formatMoney(offer.regularPriceCents - offer.priceCents),
          regularPrice: formatMoney(offer.regularPriceCents),
        })}
      />
      <Fact
        icon="calendar-outline"
        label={t('offers.valid')}
        value={t('offers.validity', {
          from: formatDate(offer.validFrom, 'weekdayDayMonth'),
          to: formatDate(offer.validTo, 'weekdayDayMonth'),
        })}
      />
      {product.origin !== '' && (
        <Fact icon="earth-outline" label={t('offers.origin')} value={product.origin} />
      )}
      <Fact icon="storefront-outline" label={t('offers.where')} value={store.name} />
      <Fact
        icon="bulb-outline"
        label={t('products.tipsLabel')}
        value={t('products.tipsLink')}
        onPress={() => navigation.navigate('Product', { productId: product.id }, { pop: true })}
      />
    </HeroScreen>
  );
}
