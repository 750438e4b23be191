import { type Product, productRoutes } from '@punnet/domain/products';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';

/** Every product on sale, by name. It is kept on the phone, so searching needs no request. */
export function useCatalogue(): Loadable<Product[]> {
  const { data, error, refetch } = useApiQuery(productRoutes.listProducts, { query: {} });
  return { data: data?.items, error, refetch };
}
