import meanBy from 'lodash/meanBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { normalizeSearchText } from '../search';
import { getDistanceKm } from './distance';
import type { Coordinates, Place } from './schemas';

const MAX_PLACE_COUNT = 6;
/** Postcode rows with one name that lie further apart than this belong to different towns. */
const TOWN_RADIUS_KM = 25;
/** A town with a store this close to its centre is taken to have a store of its own. */
const OWN_STORE_RADIUS_KM = 5;
const BRITISH_POSTCODE_PATTERN = /^(([A-Z]{1,2}\d\d?)[A-Z]?)(\d[A-Z]{2})?$/;
/** As in "Lyon 04" and "Marseille 1er". */
const DISTRICT_SUFFIX_PATTERN = / 0?(\d+)\w*$/;

export function normalizePostcode(postcode: string): string {
  return postcode.toUpperCase().replace(/[\s-]/g, '');
}

/**
 * The codes under which a GeoNames file may list `text`, most precise first. British files have
 * outward codes only: `SW1A 1AA` is under `SW1A` or `SW1`.
 */
export function listPostcodeCandidates(text: string): string[] {
  const fullCode = normalizePostcode(text);
  const britishCodes = BRITISH_POSTCODE_PATTERN.exec(fullCode)?.slice(1, 3) ?? [];
  return uniq([fullCode, ...britishCodes, ...text.split(/[\s,]+/).map(normalizePostcode)]);
}

function normalizePlaceName(name: string): string {
  return normalizeSearchText(name)
    .replace(/\bst(e?) /g, 'saint$1 ')
    .replace(DISTRICT_SUFFIX_PATTERN, ' $1');
}

/** Equal for "St Étienne" and "Saint-Etienne", and for "King's Lynn" and "Kings Lynn". */
export function getPlaceKey(name: string): string {
  return normalizePlaceName(name).replace(/ /g, '');
}

export function getCentre(points: readonly Coordinates[]): Coordinates {
  return { lat: meanBy(points, 'lat'), lng: meanBy(points, 'lng') };
}

/** Merges the rows of each town into one place, which keeps the postcode of its first row. */
function mergeTowns(rows: readonly Place[]): Place[] {
  const groups: [Place, ...Place[]][] = [];
  for (const row of rows) {
    const name = row.name.replace(DISTRICT_SUFFIX_PATTERN, '');
    const group = groups.find(
      ([firstRow]) => firstRow.name === name && getDistanceKm(firstRow, row) <= TOWN_RADIUS_KM,
    );
    if (group) {
      group.push(row);
    } else {
      groups.push([{ ...row, name }]);
    }
  }
  return groups.map(group => ({ ...group[0], ...getCentre(group) }));
}

/**
 * Turns the postcode rows whose names start with `text` into towns, likeliest first. Whole words
 * exclude partial ones. Towns with a store rank first, then exact names, then those near a store.
 */
export function rankPlaces(
  rows: readonly Place[],
  text: string,
  stores: readonly Coordinates[],
): Place[] {
  const isExactMatch = (town: Place): boolean => getPlaceKey(town.name) === getPlaceKey(text);
  const isWordMatch = (town: Place): boolean =>
    isExactMatch(town) || normalizePlaceName(town.name).startsWith(`${normalizePlaceName(text)} `);
  const getStoreDistanceKm = (town: Place): number =>
    Math.min(...stores.map(store => getDistanceKm(town, store)));

  const towns = DISTRICT_SUFFIX_PATTERN.test(normalizePlaceName(text)) ? rows : mergeTowns(rows);
  const candidates = towns.some(isWordMatch) ? towns.filter(isWordMatch) : towns;
  return sortBy(
    candidates,
    town => getStoreDistanceKm(town) > OWN_STORE_RADIUS_KM,
    town => !isExactMatch(town),
    getStoreDistanceKm,
  ).slice(0, MAX_PLACE_COUNT);
}
