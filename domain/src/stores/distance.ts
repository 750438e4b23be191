import type { Coordinates } from './schemas';

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): (Item & { distanceKm: number })[] {
  return items
    .map(item => ({ ...item, distanceKm: getDistanceKm(origin, item) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
