import { productRoutes } from '@punnet/domain/products';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';

/** Newest first. */
export function useFavouriteIds(): Loadable<string[]> {
  const { data, error, refetch } = useApiQuery(productRoutes.listFavourites, {});
  return { data: data?.items, error, refetch };
}
