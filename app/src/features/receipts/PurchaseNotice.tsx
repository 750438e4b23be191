import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useChain } from '../../services/useChain';
import { useChainToday } from '../../services/useServerTime';
import { formatBestBy, formatRelativeDay } from './receiptText';
import { usePerishables } from './usePerishables';
import { usePurchases } from './usePurchases';

/** When the member last bought a product and what they paid. Nothing if they have not. */
export function PurchaseNotice({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const today = useChainToday();
  const purchase = usePurchases().data?.find(candidate => candidate.productId === productId);
  const perishable = usePerishables().data?.find(
    ({ receiptId, product }) => receiptId === purchase?.lastReceiptId && product.id === productId,
  );

  if (!purchase) {
    return null;
  }
  const parts = [
    t('receipts.bought', {
      day: formatRelativeDay(purchase.lastPurchasedOn, today, t),
      amount: formatMoney(purchase.lastAmountCents),
    }),
    perishable?.state === 'unused' && formatBestBy(perishable.bestBy, today, t),
  ];
  return <Notice icon="receipt-outline" message={parts.filter(Boolean).join(' · ')} />;
}
