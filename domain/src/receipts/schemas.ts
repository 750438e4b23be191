import { z } from 'zod';

import { dateSchema, idSchema, timestampSchema } from '../api';
import { departmentSchema, productSchema, productSummarySchema } from '../products';

export const lineKindSchema = z.enum(['item', 'discount', 'deposit']);

const receiptProductSchema = productSummarySchema.extend(
  productSchema.pick({ tips: true, shelfLifeDays: true, freezerMonths: true }).shape,
);
export type ReceiptProduct = z.infer<typeof receiptProductSchema>;

const receiptLineSchema = z.object({
  kind: lineKindSchema,
  code: z.string().nullable(),
  /** As the till printed it. Empty when it sent none. */
  label: z.string(),
  qty: z.number(),
  unit: z.string().nullable(),
  unitCents: z.int().nullable(),
  savedCents: z.int(),
  amountCents: z.int(),
  productId: idSchema.nullable(),
  product: receiptProductSchema.nullable(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

export const usageStateSchema = z.enum(['unused', 'used', 'frozen']);
export type UsageState = z.infer<typeof usageStateSchema>;

/** A product of one receipt that was not refunded, however many lines name it. */
export const boughtProductSchema = z.object({
  receiptId: idSchema,
  product: receiptProductSchema,
  purchasedOn: dateSchema,
  /** The estimated last good day. Null for a product that is not perishable. */
  bestBy: dateSchema.nullable(),
  state: usageStateSchema,
});
export type BoughtProduct = z.infer<typeof boughtProductSchema>;

export const receiptSummarySchema = z.object({
  id: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  /** The store's. */
  timeZone: z.string(),
  purchasedAt: timestampSchema,
  /** The date of `purchasedAt` in `timeZone`. */
  purchasedOn: dateSchema,
  /** When the till posted the receipt, which may be days after the sale. */
  receivedAt: timestampSchema,
  totalCents: z.int(),
  savedCents: z.int(),
  pointsEarned: z.int(),
  itemCount: z.int(),
});
export type ReceiptSummary = z.infer<typeof receiptSummarySchema>;

export const receiptSchema = receiptSummarySchema.extend({
  memberId: idSchema,
  reference: z.string(),
  lines: z.array(receiptLineSchema),
  products: z.array(boughtProductSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const productPurchaseSchema = z.object({
  productId: idSchema,
  /** The number of receipts that hold the product. */
  purchaseCount: z.int(),
  lastReceiptId: idSchema,
  lastPurchasedOn: dateSchema,
  lastAmountCents: z.int(),
});
export type ProductPurchase = z.infer<typeof productPurchaseSchema>;

const spendingSchema = z.object({ spentCents: z.int(), savedCents: z.int() });

export const monthSpendingSchema = spendingSchema.extend({
  /** The month's first day. */
  month: dateSchema,
  /** Largest first. A null department gathers the lines that name no product. */
  departments: z.array(spendingSchema.extend({ department: departmentSchema.nullable() })),
});
export type MonthSpending = z.infer<typeof monthSpendingSchema>;
