import { normalizeSearchText } from '@punnet/domain/search';
import type { Coordinates, LocationQuery } from '@punnet/domain/stores';

import type { Database } from '../platform/database/connection';

export interface Postcode extends Coordinates {
  country: string;
  code: string;
  placeName: string;
}

function normalizePostcode(postcode: string): string {
  return postcode.toUpperCase().replace(/[\s-]/g, '');
}

export async function insertPostcodes(db: Database, postcodes: Postcode[]): Promise<void> {
  const rows = postcodes.map(postcode => ({
    ...postcode,
    code: normalizePostcode(postcode.code),
    searchName: normalizeSearchText(postcode.placeName),
  }));
  await db
    .insertInto('postcode')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The given position, else the centre of the given postcode where it is known. */
export async function resolveLocation(
  db: Database,
  { lat, lng, postcode }: LocationQuery,
): Promise<Coordinates | undefined> {
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  if (!postcode) {
    return undefined;
  }
  return db
    .selectFrom('postcode')
    .select(({ fn }) => [fn.avg<number>('lat').as('lat'), fn.avg<number>('lng').as('lng')])
    .where('code', '=', normalizePostcode(postcode))
    .groupBy('code')
    .executeTakeFirst();
}
