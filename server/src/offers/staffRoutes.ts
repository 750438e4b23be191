import { getWeekStart } from '@punnet/domain/calendar';
import { formatDate } from '@punnet/domain/format';
import type { OfferInput } from '@punnet/domain/offers';
import { formatCount, officeOfferRoutes } from '@punnet/domain/office';
import difference from 'lodash/difference.js';

import { getChainDate } from '../chain/chainDate';
import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { findProductRecord } from '../products/productRecords';
import { selectStores } from '../stores/stores';
import { copyPreviousWeek } from './copyPreviousWeek';
import { saveOffers } from './offerWrites';
import { findOfficeOffer, selectWeekOffers } from './officeOffers';

async function assertProductOnSale(db: Database, { productId }: OfferInput): Promise<void> {
  const product = await findProductRecord(db, productId);
  if (!product || product.isArchived) {
    throw new HttpError(422, 'unknown_product', 'Choose a product that is on sale.', 'productId');
  }
}

async function assertStoresExist(db: Database, { storeIds }: OfferInput): Promise<void> {
  const knownIds = (await selectStores(db)).map(({ id }) => id);
  if (difference(storeIds, knownIds).length > 0) {
    throw new HttpError(422, 'unknown_store', 'One of these stores no longer exists.', 'storeIds');
  }
}

export function registerOfferStaffRoutes(office: OfficeRouter): void {
  serveResource(office, officeOfferRoutes, {
    noun: 'offer',
    getLabel: offer => offer.title,
    async list(db, { week = getChainDate(office.context), storeId, ...query }) {
      const offers = (await selectWeekOffers(db, week)).filter(
        ({ storeIds }) => !storeId || storeIds.length === 0 || storeIds.includes(storeId),
      );
      return createListPage(offers, query, offer =>
        [offer.title, offer.productName, offer.productCode].join(' '),
      );
    },
    find: findOfficeOffer,
    async save(transaction, offer, previous) {
      if (offer.productId !== previous?.productId) {
        await assertProductOnSale(transaction, offer);
      }
      await assertStoresExist(transaction, offer);
      await saveOffers(transaction, [offer]);
    },
    delete: (transaction, { id }) => transaction.deleteFrom('offer').where('id', '=', id).execute(),
  });

  office.handleWrite(officeOfferRoutes.copyPreviousWeek, async (transaction, { body }) => {
    const weekStart = getWeekStart(body.week);
    const response = await copyPreviousWeek(transaction, weekStart);
    const monday = formatDate(weekStart, 'dayMonthYear');
    const summary = `Copied ${formatCount(response.copiedCount, 'offer')} to the week of ${monday}`;
    return { response, change: response.copiedCount > 0 ? { summary } : null };
  });
}
