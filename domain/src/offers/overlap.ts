import type { Offer } from './schemas';

type OfferScope = Pick<Offer, 'productId' | 'validFrom' | 'validTo' | 'storeIds'>;

/** Whether two offers share a product, a store and a day, which `offer_no_overlap` refuses. */
export function areOffersOverlapping(first: OfferScope, second: OfferScope): boolean {
  return (
    first.productId === second.productId &&
    first.validFrom <= second.validTo &&
    second.validFrom <= first.validTo &&
    (first.storeIds.length === 0 ||
      second.storeIds.length === 0 ||
      first.storeIds.some(storeId => second.storeIds.includes(storeId)))
  );
}
