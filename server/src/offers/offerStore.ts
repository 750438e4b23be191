import { type LocationQuery, sortByDistance, type Store } from '@punnet/domain/stores';

import type { ServerContext } from '../platform/context';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { resolveLocation } from '../stores/postcodes';
import { getStore, listStores } from '../stores/stores';

/** The store that the query names or is nearest to, else the member's own. */
export async function selectOfferStore(
  context: ServerContext,
  member: Pick<MemberCaller, 'favouriteStoreId' | 'postcode'>,
  query: LocationQuery & { storeId?: string },
): Promise<Store | undefined> {
  if (query.storeId) {
    return getStore(context, query.storeId);
  }

  const requestedOrigin = await resolveLocation(context.db, query);
  if (!requestedOrigin && query.postcode) {
    throw new HttpError(422, 'unknown_postcode', 'We don’t know that postcode.', 'postcode');
  }
  if (!requestedOrigin && member.favouriteStoreId) {
    return getStore(context, member.favouriteStoreId);
  }

  const origin =
    requestedOrigin ??
    (await resolveLocation(context.db, { postcode: member.postcode ?? undefined }));
  return origin && sortByDistance(await listStores(context), origin)[0];
}
