import type { Product } from '@punnet/domain/products';

import type { Loadable } from '../../components/QueryView';
import { useRuntime } from '../../services/runtime';
import { useCollection } from '../../services/useCollection';

/** Every product on sale, by name. It is kept on the phone, so searching needs no request. */
export function useCatalogue(): Loadable<Product[]> {
  return useCollection(useRuntime().products);
}
