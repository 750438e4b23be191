import { z } from 'zod';

import {
  createCollectionSchema,
  defineRoute,
  emptySchema,
  idParamsSchema,
  idSchema,
  searchTextSchema,
} from '../api';
import {
  boughtProductSchema,
  monthSpendingSchema,
  productPurchaseSchema,
  receiptSchema,
  receiptSummarySchema,
  usageStateSchema,
} from './schemas';

export const receiptRoutes = {
  listReceipts: defineRoute({
    method: 'GET',
    path: '/receipts',
    access: 'member',
    summary: 'List receipts, newest first, or search them by product or store',
    query: z.object({ q: searchTextSchema.optional(), cursor: idSchema.optional() }),
    response: createCollectionSchema(receiptSummarySchema),
  }),
  getLatestReceipt: defineRoute({
    method: 'GET',
    path: '/latest-receipt',
    access: 'member',
    summary: 'Get the receipt that a till posted last, whatever its date',
    response: z.object({ receipt: receiptSummarySchema.nullable() }),
  }),
  getReceipt: defineRoute({
    method: 'GET',
    path: '/receipts/:id',
    access: 'member',
    summary: 'Get a receipt with its lines and their products',
    params: idParamsSchema,
    response: receiptSchema,
  }),
  getReceiptPdf: defineRoute({
    method: 'GET',
    path: '/receipts/:id/pdf',
    access: 'member',
    summary: 'Get a receipt as a PDF',
    params: idParamsSchema,
    response: z.custom<ArrayBuffer | Uint8Array>(),
    responseType: 'application/pdf',
  }),
  setUsageState: defineRoute({
    method: 'PUT',
    path: '/receipts/:id/products/:productId',
    access: 'member',
    summary: 'Mark a product of a receipt as used, frozen or unused',
    params: idParamsSchema.extend({ productId: idSchema }),
    body: z.object({ state: usageStateSchema }),
    response: emptySchema,
  }),
  listPerishables: defineRoute({
    method: 'GET',
    path: '/perishables',
    access: 'member',
    summary: 'List the perishables of recent receipts in the order they will spoil',
    response: createCollectionSchema(boughtProductSchema),
  }),
  listPurchases: defineRoute({
    method: 'GET',
    path: '/purchases',
    access: 'member',
    summary: 'List the products of recent receipts, most bought first',
    response: createCollectionSchema(productPurchaseSchema),
  }),
  listSpending: defineRoute({
    method: 'GET',
    path: '/spending',
    access: 'member',
    summary: 'List spend and savings by department for the last six months, oldest first',
    response: createCollectionSchema(monthSpendingSchema),
  }),
};
