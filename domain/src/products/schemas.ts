import { z } from 'zod';

import { centsSchema, createTextSchema, idSchema } from '../api';
import { imageSchema } from '../media';

export const DEPARTMENTS = ['produce', 'grocery', 'cheese', 'butcher', 'fish'] as const;
export const departmentSchema = z.enum(DEPARTMENTS);
export type Department = z.infer<typeof departmentSchema>;

export const storagePlaceSchema = z.enum(['fridge', 'counter', 'cupboard']);
export type StoragePlace = z.infer<typeof storagePlaceSchema>;

/** An empty string stands for no advice on that topic. */
const adviceTextSchema = createTextSchema(300);

export const productAdviceSchema = z.object({
  choose: adviceTextSchema,
  store: adviceTextSchema,
  freeze: adviceTextSchema,
  cook: adviceTextSchema,
  useUp: adviceTextSchema,
});
export type ProductAdvice = z.infer<typeof productAdviceSchema>;

/** What other resources embed of a product, so that a grid or list is one request. */
export const productSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  department: departmentSchema,
  origin: z.string(),
  /** What a price buys: `kg`, `each`, or a pack such as `250 g jar`. */
  unit: z.string(),
  imageKey: z.string().nullable(),
  image: imageSchema.nullable(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productSchema = productSummarySchema.extend({
  code: z.string(),
  priceCents: centsSchema,
  /** What one slot of a contest basket holds, and its value. */
  portionLabel: z.string(),
  portionValueCents: centsSchema,
  description: z.string(),
  /** From 1 to 12. Empty for a product without a season. */
  seasonMonths: z.array(z.int()),
  /** One line, shown under a receipt line. */
  tips: z.string(),
  advice: productAdviceSchema,
  storage: storagePlaceSchema,
  /** Days from purchase. Null for a product that is not perishable. */
  shelfLifeDays: z.int().nullable(),
  /** Null for a product that does not freeze well. */
  freezerMonths: z.int().nullable(),
  isArchived: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;
