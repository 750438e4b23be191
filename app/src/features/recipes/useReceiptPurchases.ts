import { classifyPurchases, type Purchases } from '@punnet/domain/recipes';

import type { Loadable } from '../../components/QueryView';
import { useChain } from '../../services/useChain';
import { useToday } from '../../services/useServerTime';
import { useReceipt } from '../receipts/useReceipt';

/** Stays idle while `receiptId` is undefined. */
export function useReceiptPurchases(receiptId: string | undefined): Loadable<Purchases> {
  const { data: receipt, error, refetch } = useReceipt(receiptId);
  const chain = useChain();
  const today = useToday(receipt?.timeZone ?? chain.timeZone);
  return { data: receipt && classifyPurchases(receipt.products, today), error, refetch };
}
