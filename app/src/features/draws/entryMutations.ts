import { type DrawEntry, drawRoutes } from '@punnet/domain/draws';
import { rewardRoutes } from '@punnet/domain/rewards';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '../../components/Toast';
import { isRefusal } from '../../libs/apiError';
import { useApiCache } from '../../services/apiQueries';
import { useRuntime } from '../../services/runtime';
import { useInvalidateDraws } from './useDraws';

type EntryMutation<Input> = UseMutationResult<DrawEntry | null, Error, Input>;

function useEntryMutation<Input>(
  drawId: string,
  mutationFn: (input: Input) => Promise<DrawEntry | null>,
): EntryMutation<Input> {
  const toast = useToast();
  const apiCache = useApiCache();
  const invalidateDraws = useInvalidateDraws();
  return useMutation({
    mutationFn,
    onSuccess(entry) {
      apiCache.setData(drawRoutes.getDrawEntry, { params: { id: drawId } }, { entry });
      if (entry?.rewardId) {
        void apiCache.invalidate(rewardRoutes.listRewards);
      }
    },
    onError: error => toast.showError(error),
    onSettled: () => void invalidateDraws(),
  });
}

/** Succeeds also when the member has already entered, and then saves `productIds` if given. */
export function useEnterDraw(drawId: string): EntryMutation<{ productIds?: string[] }> {
  const { api } = useRuntime();
  const params = { id: drawId };

  return useEntryMutation(drawId, async ({ productIds }: { productIds?: string[] }) => {
    try {
      return await api.call(drawRoutes.enterDraw, { params, body: { productIds } });
    } catch (error) {
      if (!isRefusal(error, 'already_entered')) {
        throw error;
      }
    }
    if (productIds) {
      return api.call(drawRoutes.saveBasket, { params, body: { productIds } });
    }
    return (await api.call(drawRoutes.getDrawEntry, { params })).entry;
  });
}

export function useSaveBasket(drawId: string): EntryMutation<{ productIds: string[] }> {
  const { api } = useRuntime();
  return useEntryMutation(drawId, body =>
    api.call(drawRoutes.saveBasket, { params: { id: drawId }, body }),
  );
}

export function useClaimPrize(drawId: string): EntryMutation<{ storeId: string }> {
  const { api } = useRuntime();
  return useEntryMutation(drawId, body =>
    api.call(drawRoutes.claimPrize, { params: { id: drawId }, body }),
  );
}
