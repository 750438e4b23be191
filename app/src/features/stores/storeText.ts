import { formatNumber } from '@punnet/domain/format';
import type { Place, Store } from '@punnet/domain/stores';
import type { TFunction } from 'i18next';
import round from 'lodash/round';

export function formatDistance(distanceKm: number, t: TFunction): string {
  const distance = formatNumber(round(distanceKm, distanceKm < 10 ? 1 : 0));
  return t('stores.distance', { distance });
}

export function listAddressLines(store: Store): string[] {
  return [...store.addressLines, `${store.postcode} ${store.city}`];
}

export function formatPlace(place: Place): string {
  return `${place.name} (${place.postcode})`;
}
