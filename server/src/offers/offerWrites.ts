import type { Insertable } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { Offer as OfferTable } from '../platform/database/schema.generated';

export type NewOffer = Insertable<OfferTable>;

export async function createOffers(db: Database, offers: NewOffer[]): Promise<void> {
  await db.insertInto('offer').values(offers).execute();
}
