import { randomUUID } from 'node:crypto';

import { formatDate } from '@punnet/domain/format';
import type { ImportError, ImportRow } from '@punnet/domain/imports';
import { areOffersOverlapping, type OfferInput, offerInputSchema } from '@punnet/domain/offers';
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';

import { type OfferRecord, saveOffers } from '../offers/offerWrites';
import type { Database } from '../platform/database/connection';
import { getTableLayout } from './columns';
import { readTable } from './files/table';
import { compareRow, type Importer, listRecordsToSave, type PlannedRow } from './importer';
import { getStoreCodes, loadOfferContext, offerColumns, type OfferContext } from './offerColumns';
import { parseRows } from './parseRows';

type OfferRow = PlannedRow<OfferRecord>;

/** The offers whose last day is `date` or later. */
export function selectOffersFrom(db: Database, date: string): Promise<OfferRecord[]> {
  return db
    .selectFrom('offer')
    .selectAll()
    .where('validTo', '>=', date)
    .orderBy('validFrom')
    .orderBy('title')
    .execute();
}

/** A row updates the stored offer that has the same product, first day and stores. */
function getOfferKey({ productId, validFrom, storeIds }: OfferInput): string {
  return [productId, validFrom, ...storeIds.toSorted()].join();
}

function getPreviewValues(offer: OfferInput, context: OfferContext): ImportRow['values'] {
  const { title, priceCents, regularPriceCents, validFrom, validTo } = offer;
  const code = context.products.getCode(offer.productId);
  const stores = getStoreCodes(offer, context);
  return { code, title, priceCents, regularPriceCents, validFrom, validTo, stores };
}

function describeOverlap(
  { preview, record }: OfferRow,
  productRows: OfferRow[] = [],
  productOffers: OfferRecord[] = [],
): string | undefined {
  const earlierRow = productRows.find(
    other => other.preview.row < preview.row && areOffersOverlapping(record, other.record),
  );
  if (earlierRow) {
    return `This offer overlaps row ${earlierRow.preview.row}: same product, store and day.`;
  }
  const storedOffer = productOffers.find(offer => areOffersOverlapping(record, offer));
  if (storedOffer) {
    const firstDay = formatDate(storedOffer.validFrom, 'dayMonthYear');
    const lastDay = formatDate(storedOffer.validTo, 'dayMonthYear');
    return `This offer overlaps the published “${storedOffer.title}” (${firstDay} to ${lastDay}): same product, store and day.`;
  }
  return undefined;
}

/** The `offer_no_overlap` trigger refuses the same offers, but cannot name their rows. */
function findOverlaps(rows: OfferRow[], storedOffers: OfferRecord[]): ImportError[] {
  const importedIds = new Set(rows.map(({ record }) => record.id));
  const retainedOffers = storedOffers.filter(({ id }) => !importedIds.has(id));
  const offersByProductId = groupBy(retainedOffers, 'productId');
  const rowsByProductId = groupBy(rows, ({ record }) => record.productId);

  return rows.flatMap(row => {
    const { productId } = row.record;
    const message = describeOverlap(row, rowsByProductId[productId], offersByProductId[productId]);
    return message ? [{ row: row.preview.row, column: 'code', message }] : [];
  });
}

function findArchivedProducts(rows: OfferRow[], context: OfferContext): ImportError[] {
  const message = 'This product is archived. Restore it, or remove the row.';
  return rows
    .filter(({ preview }) => preview.status === 'new')
    .filter(({ record }) => context.archivedProductIds.has(record.productId))
    .map(({ preview }) => ({ row: preview.row, column: 'code', message }));
}

export const offerImporter: Importer = {
  // An offer's foreign key locks its product's row, which could deadlock with a product import.
  tableNames: ['product', 'offer'],
  async createPlan(db, bytes, chain) {
    const table = await readTable(bytes, getTableLayout(offerColumns));
    const context = await loadOfferContext(db, chain);
    const parsed = parseRows(table.rows, {
      columns: offerColumns,
      context,
      schema: offerInputSchema,
    });

    const firstDate = min(parsed.rows.map(({ input }) => input.validFrom));
    const storedOffers = firstDate ? await selectOffersFrom(db, firstDate) : [];
    const offersByKey = new Map(storedOffers.map(offer => [getOfferKey(offer), offer]));
    const rows = parsed.rows.map(({ rowNumber, input }) => {
      const storedOffer = offersByKey.get(getOfferKey(input));
      const storedValues = storedOffer && getPreviewValues(storedOffer, context);
      return {
        preview: compareRow(rowNumber, getPreviewValues(input, context), storedValues),
        record: { ...input, id: storedOffer?.id ?? randomUUID() },
      };
    });

    return {
      rows: rows.map(({ preview }) => preview),
      errors: [
        ...parsed.errors,
        ...findArchivedProducts(rows, context),
        ...findOverlaps(rows, storedOffers),
      ],
      ignoredColumns: table.ignoredColumns,
      save: () => saveOffers(db, listRecordsToSave(rows)),
    };
  },
};
