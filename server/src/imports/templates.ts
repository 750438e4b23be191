import type { SpreadsheetKind } from '@punnet/domain/imports';
import times from 'lodash/times.js';
import writeExcelFile from 'write-excel-file/node';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import { selectProductRecords } from '../products/productRecords';
import { selectStores } from '../stores/stores';
import type { Column } from './columns';
import { loadOfferContext, offerColumns } from './offerColumns';
import { selectOffersFrom } from './offerImporter';
import { createProductContext, productColumns } from './productColumns';
import { createStoreContext, storeColumns } from './storeColumns';

/** In a text cell, a spreadsheet keeps leading zeros and evaluates no formula. */
const TEXT_CELL = { type: String, format: '@' };
/** Empty text cells below the records, for the rows that the editor adds. */
const EMPTY_ROW_COUNT = 200;
const COLUMN_WIDTH = 20;

function writeWorkbook<Input, Context>(
  columns: Column<Input, Context>[],
  records: Input[],
  context: Context,
): Promise<Buffer> {
  const header = columns.map(({ name }) => ({ value: name, fontWeight: 'bold' as const }));
  const recordRows = records.map(record =>
    columns.map(column => ({ ...TEXT_CELL, value: column.format(record, context) })),
  );
  const emptyRows = times(EMPTY_ROW_COUNT, () => columns.map(() => ({ ...TEXT_CELL, value: '' })));
  return writeExcelFile([header, ...recordRows, ...emptyRows], {
    columns: columns.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}

/** An XLSX workbook with every column, filled with the products, stores or unexpired offers. */
export async function createImportTemplate(
  context: Pick<ServerContext, 'db' | 'clock' | 'settings'>,
  kind: SpreadsheetKind,
): Promise<Buffer> {
  const { db, settings } = context;
  switch (kind) {
    case 'products': {
      const products = await selectProductRecords(db);
      const productContext = createProductContext(products, settings.chain.currency);
      return writeWorkbook(productColumns, products, productContext);
    }
    case 'stores': {
      const stores = await selectStores(db);
      return writeWorkbook(storeColumns, stores, createStoreContext(stores));
    }
    case 'offers': {
      const offers = await selectOffersFrom(db, getChainDate(context));
      return writeWorkbook(offerColumns, offers, await loadOfferContext(db, settings.chain));
    }
  }
}
