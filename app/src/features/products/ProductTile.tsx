import { getMonth } from '@punnet/domain/calendar';
import { isInSeason, type Product } from '@punnet/domain/products';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { PictureTile } from '../../components/PictureTile';
import { useChainToday } from '../../services/useServerTime';

export const ProductTile = memo(function ProductTile({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = getMonth(useChainToday());

  return (
    <PictureTile
      image={product.image}
      tint={product.department}
      title={product.name}
      subtitle={compact([t(`common.departments.${product.department}`), product.origin]).join(
        ' · ',
      )}
      badge={isInSeason(product, month) && <Chip tone="page" label={t('products.inSeason')} />}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
    />
  );
});
