import { getMonth } from '@punnet/domain/calendar';
import { isInSeason, type Product } from '@punnet/domain/products';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { PictureTile } from '../../components/PictureTile';
import { useChainToday } from '../../services/useServerTime';

interface ProductTileProps {
  product: Product;
  isFavourite?: boolean;
}

export const ProductTile = memo(function ProductTile({
  product,
  isFavourite = false,
}: ProductTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = getMonth(useChainToday());
  const seasonChip = isInSeason(product, month) && (
    <Chip tone="page" label={t('products.inSeason')} />
  );

  return (
    <PictureTile
      image={product.image}
      tint={product.department}
      title={product.name}
      subtitle={compact([t(`common.departments.${product.department}`), product.origin]).join(
        ' · ',
      )}
      badge={isFavourite ? <Chip tone="brand" label={t('products.favouriteBadge')} /> : seasonChip}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
    />
  );
});
