import type { OfferInput } from '@punnet/domain/offers';
import { type Insertable, sql } from 'kysely';

import { buildUpsertAssignments, splitIntoBatches } from '../platform/database/batches';
import { type Database, isConstraintViolation } from '../platform/database/connection';
import type { Offer as OfferTable } from '../platform/database/schema.generated';
import { HttpError } from '../platform/http/httpError';

export type NewOffer = Insertable<OfferTable>;
export type OfferRecord = OfferInput & { id: string };

export async function createOffers(db: Database, offers: NewOffer[]): Promise<void> {
  await db.insertInto('offer').values(offers).execute();
}

/** Creates or updates each offer by its id. Overlaps are checked once all are written. */
export async function saveOffers(transaction: Database, offers: OfferRecord[]): Promise<void> {
  try {
    await sql`set constraints offer_no_overlap deferred`.execute(transaction);
    for (const batch of splitIntoBatches(offers)) {
      await transaction
        .insertInto('offer')
        .values(batch)
        .onConflict(conflict => conflict.column('id').doUpdateSet(buildUpsertAssignments(batch)))
        .execute();
    }
    await sql`set constraints offer_no_overlap immediate`.execute(transaction);
  } catch (error) {
    if (isConstraintViolation(error, 'offer_no_overlap')) {
      const message = 'This product already has an offer for the same store and day.';
      throw new HttpError(409, 'offer_overlap', message, 'validFrom');
    }
    throw error;
  }
}
