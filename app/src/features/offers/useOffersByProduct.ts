import type { Offer } from '@punnet/domain/offers';
import { useMemo } from 'react';

import { useCurrentOffers } from './useCurrentOffers';

/** Today's offers by product id. Empty for a guest and while loading. Call it once per screen. */
export function useOffersByProduct(): ReadonlyMap<string, Offer> {
  const offers = useCurrentOffers().data?.offers;
  return useMemo(() => new Map(offers?.map(offer => [offer.productId, offer])), [offers]);
}
