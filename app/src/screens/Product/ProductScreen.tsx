import { productRoutes } from '@punnet/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailQueryView } from '../../components/DetailQueryView';
import { useCatalogue } from '../../features/products/useCatalogue';
import type { ScreenProps } from '../../libs/routes';
import { useApiQuery } from '../../services/apiQueries';
import { ProductDetail } from './ProductDetail';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation();
  const listedProduct = useCatalogue().data?.find(product => product.id === productId);
  // An old receipt can name a product that has left the catalogue.
  const { data, error, refetch } = useApiQuery(
    productRoutes.getProduct,
    { params: { id: productId } },
    { enabled: !listedProduct },
  );

  return (
    <DetailQueryView
      title={t('products.detailTitle')}
      query={{ data: listedProduct ?? data, error, refetch }}
    >
      {product => <ProductDetail product={product} />}
    </DetailQueryView>
  );
}
