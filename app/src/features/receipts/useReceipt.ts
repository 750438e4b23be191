import { type Receipt, receiptRoutes } from '@punnet/domain/receipts';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';

/** Stays idle while `receiptId` is undefined. */
export function useReceipt(receiptId: string | undefined): Loadable<Receipt> {
  return useApiQuery(
    receiptRoutes.getReceipt,
    { params: { id: receiptId ?? '' } },
    { enabled: receiptId !== undefined },
  );
}
