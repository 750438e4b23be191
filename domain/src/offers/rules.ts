import { addDays, getWeekStart } from '../calendar';
import type { Department } from '../products';
import { createSearchMatcher, normalizeSearchText } from '../search';
import type { Offer } from './schemas';

export interface OfferFilter {
  department?: Department;
  q?: string;
}

/** `date` is the calendar date in the store's time zone. Both ends are inclusive. */
export function isOfferValidOn(offer: Pick<Offer, 'validFrom' | 'validTo'>, date: string): boolean {
  return offer.validFrom <= date && date <= offer.validTo;
}

/** Rounded down, so that a badge never overstates the saving. */
export function getDiscountPct(priceCents: number, regularPriceCents: number): number {
  return Math.floor(((regularPriceCents - priceCents) * 100) / regularPriceCents);
}

/** The dates that tills and phones hold offers for: this week and the next. */
export function getOfferWindow(today: string): { firstDate: string; lastDate: string } {
  const firstDate = getWeekStart(today);
  return { firstDate, lastDate: addDays(firstDate, 13) };
}

export function filterOffers(offers: readonly Offer[], { department, q }: OfferFilter): Offer[] {
  const matchesQuery = createSearchMatcher(q ?? '');
  return offers
    .filter(offer => !department || offer.department === department)
    .filter(
      offer => !q || matchesQuery(normalizeSearchText(`${offer.title} ${offer.product.name}`)),
    );
}
