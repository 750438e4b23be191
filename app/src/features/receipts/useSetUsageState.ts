import type { Route, RouteInput, RouteResponse } from '@punnet/domain/api';
import { type BoughtProduct, receiptRoutes, type UsageState } from '@punnet/domain/receipts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useApiCache } from '../../services/apiQueries';
import { useRuntime } from '../../services/runtime';

/** Returns a function that replaces a product in its cached receipt and the cached perishables. */
function useUpdateCachedProduct(): (changed: BoughtProduct) => void {
  const apiCache = useApiCache();
  const queryClient = useQueryClient();

  function updateCachedData<R extends Route>(
    route: R,
    input: RouteInput<R>,
    update: (data: RouteResponse<R>) => RouteResponse<R>,
  ): void {
    const { queryKey } = apiCache.getQueryOptions(route, input);
    const data = queryClient.getQueryData<RouteResponse<R>>(queryKey);
    if (data) {
      apiCache.setData(route, input, update(data));
    }
  }

  return changed => {
    const replaceProduct = (item: BoughtProduct): BoughtProduct =>
      item.receiptId === changed.receiptId && item.product.id === changed.product.id
        ? changed
        : item;

    updateCachedData(receiptRoutes.listPerishables, {}, ({ items }) => ({
      items: items.map(replaceProduct),
    }));
    updateCachedData(receiptRoutes.getReceipt, { params: { id: changed.receiptId } }, receipt => ({
      ...receipt,
      products: receipt.products.map(replaceProduct),
    }));
  };
}

/** Shows the new state at once, and takes it back if the server cannot save it. */
export function useSetUsageState(): (item: BoughtProduct, state: UsageState) => void {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const toast = useToast();
  const updateCachedProduct = useUpdateCachedProduct();

  const { mutate } = useMutation({
    mutationFn: ({ item, state }: { item: BoughtProduct; state: UsageState }) =>
      api.call(receiptRoutes.setUsageState, {
        params: { id: item.receiptId, productId: item.product.id },
        body: { state },
      }),
    // An undo reaches the server after the change that it undoes.
    scope: { id: 'usage-state' },
    onMutate: ({ item, state }) => updateCachedProduct({ ...item, state }),
    onError(error, { item }) {
      updateCachedProduct(item);
      toast.showError(error);
    },
  });

  return (item, state) => {
    mutate({ item, state });
    if (state !== 'unused') {
      const undoChange = (): void => mutate({ item: { ...item, state }, state: item.state });
      toast.show({
        message: t(`receipts.useFirst.marked.${state}`, { name: item.product.name }),
        action: { label: t('receipts.useFirst.undo'), onPress: undoChange },
      });
    }
  };
}
