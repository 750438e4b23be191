import { productRoutes } from '@punnet/domain/products';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useFavouriteIds } from '../../features/products/useFavouriteIds';
import { useApiCache } from '../../services/apiQueries';
import { useRuntime } from '../../services/runtime';

export function FavouriteButton({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const apiCache = useApiCache();
  const toast = useToast();
  const favouriteIds = useFavouriteIds().data ?? [];

  const change = useMutation({
    mutationFn: (isFavourite: boolean) =>
      api.call(productRoutes.setFavourite, { params: { id: productId }, body: { isFavourite } }),
    // Quick taps reach the server in order.
    scope: { id: `favourite:${productId}` },
    onSuccess: () => apiCache.invalidate(productRoutes.listFavourites),
    onError: error => toast.showError(error),
  });
  const isFavourite = change.isPending ? change.variables : favouriteIds.includes(productId);

  return (
    <IconButton
      label={isFavourite ? t('products.removeFavourite') : t('products.addFavourite')}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'bad' : 'ink'}
      fill="page"
      onPress={() => change.mutate(!isFavourite)}
    />
  );
}
