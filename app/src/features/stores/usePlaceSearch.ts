import { type Place, storeRoutes } from '@punnet/domain/stores';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { useDebouncedValue } from '../../libs/useDebouncedValue';
import { useApiQuery } from '../../services/apiQueries';

export interface PlaceSearch {
  /** The trimmed and debounced input that the other fields describe. */
  text: string;
  /** The likeliest place, unless the user has selected another. */
  place: Place | undefined;
  otherPlaces: Place[];
  selectPlace: (place: Place) => void;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

export function usePlaceSearch(input: string): PlaceSearch {
  const text = useDebouncedValue(input.trim());
  const [selectedPlace, selectPlace] = useState<Place>();
  const { data, isLoading, error, refetch } = useApiQuery(
    storeRoutes.listStores,
    { query: { q: text } },
    { enabled: text !== '', isStored: false },
  );

  const places = data?.places ?? [];
  const place = places.find(candidate => isEqual(candidate, selectedPlace)) ?? places[0];
  const otherPlaces = places.filter(candidate => candidate !== place);
  return { text, place, otherPlaces, selectPlace, isLoading, error, retry: () => void refetch() };
}
