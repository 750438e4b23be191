import type { ChainSettings } from '@punnet/domain/chain';
import {
  type Cell,
  CellError,
  createCodeResolver,
  formatCents,
  formatList,
  parseCents,
  parseDate,
  parseList,
} from '@punnet/domain/imports';
import type { OfferInput } from '@punnet/domain/offers';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';

import type { Database } from '../platform/database/connection';
import type { Column } from './columns';

interface CodeEntry {
  id: string;
  code: string;
}

/** Converts between the codes in a file and the ids in the database. */
interface CodeIndex {
  /** Throws CellError for an unknown code. */
  parseId: (cell: Cell) => string;
  getCode: (id: string) => string;
}

export interface OfferContext {
  currency: string;
  products: CodeIndex;
  stores: CodeIndex;
  archivedProductIds: Set<string>;
  parseDate: (text: string) => string;
}

function createCodeIndex(entityName: string, entries: CodeEntry[], aliases = entries): CodeIndex {
  const codesById = new Map(entries.map(({ id, code }) => [id, code]));
  const idsByCode = new Map(aliases.map(({ id, code }) => [code, id]));
  const resolveCode = createCodeResolver([...idsByCode.keys()]);
  return {
    parseId(cell) {
      const id = idsByCode.get(resolveCode(cell));
      if (!id) {
        throw new CellError(cell.text, `isn’t the code of any ${entityName}.`);
      }
      return id;
    },
    getCode: id => codesById.get(id) ?? id,
  };
}

export async function loadOfferContext(db: Database, chain: ChainSettings): Promise<OfferContext> {
  const stores = await db.selectFrom('store').select(['id', 'code']).execute();
  const products = await db.selectFrom('product').select(['id', 'code', 'isArchived']).execute();
  const productAliases = await db
    .selectFrom('productAlias')
    .select(['productId as id', 'value as code'])
    .where('kind', '=', 'code')
    .execute();
  return {
    currency: chain.currency,
    products: createCodeIndex('product', products, productAliases),
    stores: createCodeIndex('store', stores),
    archivedProductIds: new Set(products.filter(product => product.isArchived).map(({ id }) => id)),
    // Parsing a date is slow, and a file repeats a few dates.
    parseDate: memoize(parseDate),
  };
}

function parseStoreIds(cell: Cell, { stores }: OfferContext): string[] {
  const codes = parseList(cell.text.toUpperCase(), /[\s,;|/]/);
  return uniq(codes.map(text => stores.parseId({ ...cell, text })));
}

export function getStoreCodes(offer: OfferInput, { stores }: OfferContext): string[] {
  return offer.storeIds.map(stores.getCode).sort();
}

export const offerColumns: Column<OfferInput, OfferContext>[] = [
  {
    name: 'code',
    field: 'productId',
    isRequired: true,
    parse: (cell, { products }) => products.parseId(cell),
    format: (offer, { products }) => products.getCode(offer.productId),
  },
  { name: 'title', field: 'title', isRequired: true, format: offer => offer.title },
  {
    name: 'price',
    field: 'priceCents',
    isRequired: true,
    parse: ({ text }, { currency }) => parseCents(text, currency),
    format: offer => formatCents(offer.priceCents),
  },
  {
    name: 'regular_price',
    field: 'regularPriceCents',
    isRequired: true,
    parse: ({ text }, { currency }) => parseCents(text, currency),
    format: offer => formatCents(offer.regularPriceCents),
  },
  {
    name: 'valid_from',
    field: 'validFrom',
    isRequired: true,
    parse: ({ text }, context) => context.parseDate(text),
    format: offer => offer.validFrom,
  },
  {
    name: 'valid_to',
    field: 'validTo',
    isRequired: true,
    parse: ({ text }, context) => context.parseDate(text),
    format: offer => offer.validTo,
  },
  {
    name: 'stores',
    field: 'storeIds',
    // A misspelt heading would otherwise publish a local offer in every store.
    isRequired: true,
    parse: parseStoreIds,
    emptyValue: [],
    format: (offer, context) => formatList(getStoreCodes(offer, context)),
  },
];
