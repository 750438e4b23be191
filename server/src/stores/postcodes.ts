import {
  type Coordinates,
  getCentre,
  getPlaceKey,
  listPostcodeCandidates,
  type LocationQuery,
  normalizePostcode,
  type Place,
  rankPlaces,
  sortByDistance,
} from '@punnet/domain/stores';
import chunk from 'lodash/chunk.js';
import uniqBy from 'lodash/uniqBy.js';

import type { Database } from '../platform/database/connection';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 5000;
const MIN_PREFIX_LENGTH = 3;
const MAX_MATCHING_ROW_COUNT = 300;
const PLACE_COLUMNS = ['placeName as name', 'code as postcode', 'lat', 'lng'] as const;

export interface Postcode extends Coordinates {
  country: string;
  code: string;
  placeName: string;
}

/** Adds the new places, and updates the position of known ones. */
export async function insertPostcodes(db: Database, postcodes: Postcode[]): Promise<void> {
  const rows = postcodes.map(postcode => ({
    ...postcode,
    code: normalizePostcode(postcode.code),
    searchName: getPlaceKey(postcode.placeName),
  }));
  const uniqueRows = uniqBy(rows, row => `${row.country} ${row.code} ${row.placeName}`);
  for (const batch of chunk(uniqueRows, INSERT_BATCH_SIZE)) {
    await db
      .insertInto('postcode')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .columns(['code', 'country', 'placeName'])
          .doUpdateSet(eb => ({ lat: eb.ref('excluded.lat'), lng: eb.ref('excluded.lng') })),
      )
      .execute();
  }
}

/** The centre of a postcode, under the name of its most central place. */
async function findPostcodePlace(db: Database, text: string): Promise<Place | undefined> {
  const candidates = listPostcodeCandidates(text);
  const rows = await db
    .selectFrom('postcode')
    .select(PLACE_COLUMNS)
    .where(eb => eb('code', '=', eb.fn.any(eb.val(candidates))))
    .orderBy('placeName')
    .execute();

  const code = candidates.find(candidate => rows.some(row => row.postcode === candidate));
  const places = rows.filter(row => row.postcode === code);
  const centre = getCentre(places);
  const [centralPlace] = sortByDistance(places, centre);
  return centralPlace && { ...centralPlace, ...centre };
}

/** The places that a typed postcode or town name may mean, likeliest first. */
export async function findPlaces(
  db: Database,
  text: string,
  stores: readonly Coordinates[],
): Promise<Place[]> {
  const postcodePlace = await findPostcodePlace(db, text);
  if (postcodePlace) {
    return [postcodePlace];
  }

  // What follows a comma is a region or a country.
  const [name = ''] = text.split(',');
  const key = getPlaceKey(name);
  const rows = await db
    .selectFrom('postcode')
    .select(PLACE_COLUMNS)
    .where('searchName', key.length < MIN_PREFIX_LENGTH ? '=' : '^@', key)
    // Shortest first, so that the limit never drops an exact match.
    .orderBy(eb => eb.fn('length', ['searchName']))
    .orderBy('code')
    .limit(MAX_MATCHING_ROW_COUNT)
    .execute();
  return rankPlaces(rows, name, stores);
}

/** The given position, else the centre of the given postcode where it is known. */
export async function resolveLocation(
  db: Database,
  { lat, lng, postcode }: LocationQuery,
): Promise<Coordinates | undefined> {
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  return postcode ? findPostcodePlace(db, postcode) : undefined;
}
