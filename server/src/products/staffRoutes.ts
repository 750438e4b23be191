import {
  type ListPage,
  officeProductRoutes,
  officeUnmatchedLineRoutes,
} from '@punnet/domain/office';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import type { z } from 'zod';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveUndeletableResource } from '../office/serveResource';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { addProductAlias, assertAliasesAvailable } from './productAliases';
import { findProductRecord, selectProductRecords } from './productRecords';
import { type ProductRecord, saveProducts } from './productWrites';

// Only one page is read in full, since a catalogue may hold tens of thousands of products.
async function listProductRecords(
  db: Database,
  { department, status, ...query }: z.output<typeof officeProductRoutes.list.query>,
): Promise<ListPage<ProductRecord>> {
  const rows = await db
    .selectFrom('product')
    .select(['id', 'name', 'code', 'department', 'priceCents'])
    .where(eb => eb.and({ department, isArchived: status && status === 'archived' }))
    .execute();
  const { items, total } = createListPage(rows, query, ({ name, code }) => `${name} ${code}`);
  const ids = items.map(({ id }) => id);
  return { items: sortBy(await selectProductRecords(db, ids), ({ id }) => ids.indexOf(id)), total };
}

export function registerProductStaffRoutes(office: OfficeRouter): void {
  serveUndeletableResource(office, officeProductRoutes, {
    noun: 'product',
    getLabel: product => product.name,
    list: listProductRecords,
    find: findProductRecord,
    async save(transaction, product, previous) {
      await assertAliasesAvailable(transaction, product);
      // Past receipts name the product by its previous code.
      const alternateCodes = union(product.alternateCodes, previous && [previous.code]);
      await saveProducts(transaction, [{ ...product, alternateCodes }]);
    },
  });

  office.handleWrite(officeUnmatchedLineRoutes.link, async (transaction, { body }) => {
    const product = await findProductRecord(transaction, body.productId);
    if (!product) {
      throw new HttpError(422, 'unknown_product', 'Choose a product.', 'productId');
    }
    await addProductAlias(transaction, body);
    const summary = `Linked the till ${body.kind} “${body.value}” to the product “${product.name}”`;
    return { response: {}, change: { summary, recordId: product.id } };
  });
}
