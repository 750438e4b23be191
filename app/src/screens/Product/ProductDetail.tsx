import { getMonth } from '@punnet/domain/calendar';
import { isInSeason, type Product, type ProductAdvice } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { Headline } from '../../components/Headline';
import { HeroPicture, HeroScreen } from '../../components/HeroScreen';
import type { IconName } from '../../components/Icon';
import { Footer } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { AddToListButton } from '../../features/list/AddToListButtons';
import { DiscountBadge } from '../../features/offers/DiscountBadge';
import { useOffersByProduct } from '../../features/offers/useOffersByProduct';
import { PurchaseNotice } from '../../features/receipts/PurchaseNotice';
import { ProductRecipesSection } from '../../features/recipes/ProductRecipesSection';
import { useMember } from '../../services/useMember';
import { useChainToday } from '../../services/useServerTime';
import { FavouriteButton } from './FavouriteButton';
import { PriceFact } from './PriceFact';
import { SeasonStrip } from './SeasonStrip';

const adviceTopics: { topic: keyof ProductAdvice; icon: IconName }[] = [
  { topic: 'choose', icon: 'hand-left-outline' },
  { topic: 'store', icon: 'file-tray-outline' },
  { topic: 'freeze', icon: 'snow-outline' },
  { topic: 'cook', icon: 'flame-outline' },
  { topic: 'useUp', icon: 'leaf-outline' },
];

export function ProductDetail({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const month = getMonth(useChainToday());
  const offer = useOffersByProduct().get(product.id);

  return (
    <HeroScreen
      title={product.name}
      tint={product.department}
      hero={<HeroPicture image={product.image} tint={product.department} />}
      footer={
        <Footer>
          <AddToListButton product={product} />
        </Footer>
      }
      action={member && <FavouriteButton productId={product.id} />}
    >
      <Column gap="sm">
        <Row wrap gap="sm">
          {offer && <DiscountBadge offer={offer} />}
          <Chip label={t(`common.departments.${product.department}`)} />
          {isInSeason(product, month) && <Chip tone="good" label={t('products.inSeason')} />}
          {product.isArchived && <Chip tone="neutral" label={t('products.noLongerSold')} />}
        </Row>
        <Headline title={product.name} message={product.description} />
      </Column>
      {product.seasonMonths.length > 0 && (
        <SeasonStrip seasonMonths={product.seasonMonths} currentMonth={month} />
      )}
      <PurchaseNotice productId={product.id} />
      {!product.isArchived && <PriceFact product={product} offer={offer} />}
      {product.tips !== '' && (
        <Fact icon="bulb-outline" label={t('products.tip')} value={product.tips} />
      )}
      {adviceTopics
        .filter(({ topic }) => product.advice[topic] !== '')
        .map(({ topic, icon }) => (
          <Fact
            key={topic}
            icon={icon}
            label={t(`products.advice.${topic}`)}
            value={product.advice[topic]}
          />
        ))}
      {product.origin !== '' && (
        <Fact icon="earth-outline" label={t('offers.origin')} value={product.origin} />
      )}
      <ProductRecipesSection productId={product.id} />
    </HeroScreen>
  );
}
