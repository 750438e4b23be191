import { getMonth } from '@punnet/domain/calendar';
import { findExceededLimit, listSuggestions, type Suggestion } from '@punnet/domain/draws';
import { useMemo } from 'react';

import { useCatalogue } from '../../features/products/useCatalogue';
import { useFavouriteIds } from '../../features/products/useFavouriteIds';
import { usePurchases } from '../../features/receipts/usePurchases';
import { useChainToday } from '../../services/useServerTime';
import type { Basket } from './useBasket';

/**
 * The undecided suggestions that still fit in `basket`. Undefined until each source has loaded or
 * failed, so that the top card does not change under the member's thumb.
 */
export function useSuggestions(basket: Basket): Suggestion[] | undefined {
  const month = getMonth(useChainToday());
  const catalogue = useCatalogue();
  const favouriteIds = useFavouriteIds();
  const purchases = usePurchases();
  const suggestions = useMemo(
    () =>
      listSuggestions({
        catalogue: catalogue.data ?? [],
        favouriteIds: favouriteIds.data ?? [],
        purchases: purchases.data ?? [],
        month,
      }),
    [catalogue.data, favouriteIds.data, purchases.data, month],
  );

  if ([favouriteIds, purchases].some(({ data, error }) => !data && !error)) {
    return undefined;
  }
  const decidedIds = new Set([...basket.pickedIds, ...basket.skippedIds]);
  return suggestions.filter(
    ({ product }) =>
      !decidedIds.has(product.id) &&
      !findExceededLimit([...basket.products, product], basket.limits),
  );
}
