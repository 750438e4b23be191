import { randomUUID } from 'node:crypto';

import { addDays } from '@punnet/domain/calendar';
import { areOffersOverlapping } from '@punnet/domain/offers';
import groupBy from 'lodash/groupBy.js';

import type { Database } from '../platform/database/connection';
import { saveOffers } from './offerWrites';

/**
 * Repeats, seven days later, each offer that started in the week before `weekStart`. It skips
 * archived products and copies that would overlap an offer, so a second run copies nothing.
 */
export async function copyPreviousWeek(
  transaction: Database,
  weekStart: string,
): Promise<{ copiedCount: number; skippedCount: number }> {
  const originals = await transaction
    .selectFrom('offer')
    .innerJoin('product', 'product.id', 'offer.productId')
    .selectAll('offer')
    .select('product.isArchived')
    .where('validFrom', '>=', addDays(weekStart, -7))
    .where('validFrom', '<', weekStart)
    .execute();
  const laterOffers = await transaction
    .selectFrom('offer')
    .selectAll()
    .where('validTo', '>=', weekStart)
    .execute();
  const laterOffersByProductId = groupBy(laterOffers, 'productId');

  const copies = originals.flatMap(({ isArchived, ...offer }) => {
    const copy = {
      ...offer,
      id: randomUUID(),
      validFrom: addDays(offer.validFrom, 7),
      validTo: addDays(offer.validTo, 7),
    };
    const hasOverlap = laterOffersByProductId[offer.productId]?.some(other =>
      areOffersOverlapping(copy, other),
    );
    return isArchived || hasOverlap ? [] : [copy];
  });

  await saveOffers(transaction, copies);
  return { copiedCount: copies.length, skippedCount: originals.length - copies.length };
}
