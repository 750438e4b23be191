import { type ProductPurchase, receiptRoutes } from '@punnet/domain/receipts';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';

/** The products on the member's receipts, most bought first. */
export function usePurchases(): Loadable<ProductPurchase[]> {
  const { data, error, refetch } = useApiQuery(receiptRoutes.listPurchases, {});
  return { data: data?.items, error, refetch };
}
