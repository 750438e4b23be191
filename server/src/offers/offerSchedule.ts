import { getLocalDate } from '@punnet/domain/calendar';
import {
  getDiscountPct,
  getOfferWindow,
  isOfferValidOn,
  type Offer,
  offerRoutes,
} from '@punnet/domain/offers';
import type { Store } from '@punnet/domain/stores';
import { sql } from 'kysely';
import once from 'lodash/once.js';

import { readContentRevision } from '../content/contentRevision';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { SerializedResponse } from '../platform/http/serializedResponse';
import { mapProductSummary, PRODUCT_SUMMARY_COLUMNS } from '../products/productSummary';

export interface ScheduledOffer extends Offer {
  productCode: string;
}

export interface OfferSchedule {
  /** This week's and next week's offers, largest discount first. */
  offers: ScheduledOffer[];
  /** Those of `offers` that are valid today in the store's time zone. */
  currentOffers: ScheduledOffer[];
  getCurrentResponse: () => SerializedResponse<typeof offerRoutes.listOffers>;
  getScheduleResponse: () => SerializedResponse<typeof offerRoutes.listOfferSchedule>;
}

async function selectOffers(
  db: Database,
  storeId: string,
  today: string,
): Promise<ScheduledOffer[]> {
  const { firstDate, lastDate } = getOfferWindow(today);
  const rows = await db
    .selectFrom('offer')
    .innerJoin('product', 'product.id', 'offer.productId')
    .selectAll('offer')
    .select([...PRODUCT_SUMMARY_COLUMNS, 'product.description', 'product.code as productCode'])
    .where('offer.validTo', '>=', firstDate)
    .where('offer.validFrom', '<=', lastDate)
    .where('product.isArchived', '=', false)
    .where(sql<boolean>`(offer.store_ids = '{}' or ${storeId} = any(offer.store_ids))`)
    .orderBy('offer.title')
    .orderBy('offer.validFrom')
    .execute();

  return rows
    .map(row => ({
      ...row,
      discountPct: getDiscountPct(row.priceCents, row.regularPriceCents),
      product: { ...mapProductSummary(row), description: row.description },
    }))
    .sort((first, second) => second.discountPct - first.discountPct);
}

export async function getOfferSchedule(
  { db, clock, contentCache }: ServerContext,
  store: Store,
): Promise<OfferSchedule> {
  const today = getLocalDate(clock.now(), store.timeZone);
  const revision = await contentCache.getOrLoad('content-revision', () => readContentRevision(db));

  return contentCache.getOrLoadRevision(`offers:${store.id}`, `${revision}:${today}`, async () => {
    const offers = await selectOffers(db, store.id, today);
    const currentOffers = offers.filter(offer => isOfferValidOn(offer, today));
    return {
      offers,
      currentOffers,
      getCurrentResponse: once(
        () =>
          new SerializedResponse(offerRoutes.listOffers, {
            storeId: store.id,
            items: currentOffers,
          }),
      ),
      getScheduleResponse: once(
        () => new SerializedResponse(offerRoutes.listOfferSchedule, { items: offers }),
      ),
    };
  });
}
