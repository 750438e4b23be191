import { MINUTE_MS } from '@punnet/domain/calendar';
import { pointsRoutes } from '@punnet/domain/points';
import { receiptRoutes } from '@punnet/domain/receipts';
import { rewardRoutes } from '@punnet/domain/rewards';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useChangeEffect } from '../../libs/useChangeEffect';
import { useApiCache, useApiQuery } from '../../services/apiQueries';
import { useRuntime } from '../../services/runtime';
import { usePagedQuery } from '../../services/usePagedQuery';
import { useCard } from '../card/CardProvider';
import { useRewards } from '../rewards/useRewards';
import { usePerishables } from './usePerishables';
import { usePurchases } from './usePurchases';

const OFFLINE_RECEIPT_COUNT = 10;

const ROUTES_CHANGED_BY_SALE = [
  receiptRoutes.listReceipts,
  receiptRoutes.getReceipt,
  receiptRoutes.listPerishables,
  receiptRoutes.listPurchases,
  receiptRoutes.listSpending,
  rewardRoutes.listRewards,
  rewardRoutes.getReward,
  pointsRoutes.listPointsEntries,
];

function usePrefetchRecentReceipts(): void {
  const queryClient = useQueryClient();
  const { getQueryOptions } = useApiCache();
  const { data, dataUpdatedAt } = usePagedQuery(receiptRoutes.listReceipts, { query: {} });

  // `dataUpdatedAt` retries a failed download whenever the list is fetched again.
  useEffect(() => {
    for (const { id } of data?.items.slice(0, OFFLINE_RECEIPT_COUNT) ?? []) {
      const options = getQueryOptions(receiptRoutes.getReceipt, { params: { id } });
      if (!queryClient.getQueryData(options.queryKey)) {
        void queryClient.prefetchQuery({ ...options, gcTime: Infinity });
      }
    }
  }, [queryClient, getQueryOptions, data, dataUpdatedAt]);
}

function useRefreshAfterSale(): void {
  const { invalidate } = useApiCache();
  const { card, refreshPoints } = useCard();
  const { data: latest } = useApiQuery(receiptRoutes.getLatestReceipt, {});
  const { serverClock } = useRuntime();
  const receivedAt = latest?.receipt?.receivedAt;
  const isSaleRecent =
    receivedAt !== undefined && serverClock.now() - Date.parse(receivedAt) < MINUTE_MS;

  function refreshSaleData(): void {
    refreshPoints();
    void invalidate(...ROUTES_CHANGED_BY_SALE);
  }

  // The card refreshes each minute on every screen, so it may be the first sign of a sale.
  useChangeEffect(
    card?.points,
    () => void invalidate(receiptRoutes.getLatestReceipt, rewardRoutes.listRewards),
  );
  useChangeEffect(latest, refreshSaleData);
  // A sale during the launch is already in the first `latest`, but maybe not in other responses.
  useChangeEffect(isSaleRecent, refreshSaleData);
}

/** Keeps recent receipts, and what follows from them, on the phone and up to date. Mount it once. */
export function useReceiptSync(): void {
  usePrefetchRecentReceipts();
  usePerishables();
  usePurchases();
  useRewards('available');
  useRefreshAfterSale();
}
