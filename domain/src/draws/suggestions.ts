import uniqBy from 'lodash/uniqBy.js';

import { isInSeason, type Product } from '../products';

type SuggestionReason =
  { kind: 'favourite' } | { kind: 'purchased'; purchaseCount: number } | { kind: 'inSeason' };

export interface Suggestion {
  product: Product;
  reason: SuggestionReason;
}

interface SuggestionSources {
  catalogue: readonly Product[];
  favouriteIds: readonly string[];
  /** Most bought first. */
  purchases: readonly { productId: string; purchaseCount: number }[];
  month: number;
}

/** Favourites, then purchases, then the season. A product appears once, with its first reason. */
export function listSuggestions({
  catalogue,
  favouriteIds,
  purchases,
  month,
}: SuggestionSources): Suggestion[] {
  const productsById = new Map(catalogue.map(product => [product.id, product]));

  function suggestProduct(productId: string, reason: SuggestionReason): Suggestion[] {
    const product = productsById.get(productId);
    return product ? [{ product, reason }] : [];
  }

  const suggestions = [
    ...favouriteIds.flatMap(productId => suggestProduct(productId, { kind: 'favourite' })),
    ...purchases.flatMap(({ productId, purchaseCount }) =>
      suggestProduct(productId, { kind: 'purchased', purchaseCount }),
    ),
    ...catalogue
      .filter(product => isInSeason(product, month))
      .flatMap(product => suggestProduct(product.id, { kind: 'inSeason' })),
  ];
  return uniqBy(suggestions, suggestion => suggestion.product.id);
}
