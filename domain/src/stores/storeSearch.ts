import { createSearchMatcher, normalizeSearchText } from '../search';
import { sortByDistance } from './distance';
import type { Coordinates, ListedStore } from './schemas';

export interface StoreSearchResult {
  items: ListedStore[];
  /** True when the text names neither a place nor a store. `items` then holds every store. */
  isUnknownPlace: boolean;
}

/** Sorts by distance from the `place` that `text` names. Without one, matches stores by `text`. */
export function searchStores(
  stores: ListedStore[],
  text: string,
  place: Coordinates | undefined,
): StoreSearchResult {
  if (place) {
    return { items: sortByDistance(stores, place), isUnknownPlace: false };
  }
  const matchesText = createSearchMatcher(text);
  const matches = stores.filter(store =>
    matchesText(normalizeSearchText(`${store.name} ${store.city} ${store.postcode}`)),
  );
  const isUnknownPlace = text !== '' && matches.length === 0;
  return { items: isUnknownPlace ? stores : matches, isUnknownPlace };
}
