import { officeProductRoutes, officeUnmatchedLineRoutes } from '@punnet/domain/office';
import union from 'lodash/union.js';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveUndeletableResource } from '../office/serveResource';
import { HttpError } from '../platform/http/httpError';
import { addProductAlias, assertAliasesAvailable } from './productAliases';
import { findProductRecord, selectProductRecords } from './productRecords';
import { saveProducts } from './productWrites';

export function registerProductStaffRoutes(office: OfficeRouter): void {
  serveUndeletableResource(office, officeProductRoutes, {
    noun: 'product',
    getLabel: product => product.name,
    async list(db, { department, status, ...query }) {
      const products = (await selectProductRecords(db))
        .filter(product => !department || product.department === department)
        .filter(product => !status || product.isArchived === (status === 'archived'));
      return createListPage(products, query, product =>
        [product.name, product.code, ...product.alternateCodes].join(' '),
      );
    },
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
