import { listPerishables, type Perishable, receiptRoutes } from '@punnet/domain/receipts';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useChainToday } from '../../services/useServerTime';

/** Filtered again on the phone, since its copy may be days old. */
export function usePerishables(): Loadable<Perishable[]> {
  const today = useChainToday();
  const { data, error, refetch } = useApiQuery(receiptRoutes.listPerishables, {});
  return { data: data && listPerishables(data.items, today), error, refetch };
}
