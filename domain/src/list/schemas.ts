import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api';

export const MAX_ITEM_TEXT_LENGTH = 120;
export const MAX_ITEM_QTY_LENGTH = 120;
/** The app refuses to add to a list of this size. */
export const MAX_LIST_ITEMS = 500;

export const itemTextSchema = createTextSchema(MAX_ITEM_TEXT_LENGTH).min(1, 'Type an item first.');
export const itemQtySchema = createTextSchema(MAX_ITEM_QTY_LENGTH);

/** PostgreSQL returns ids in lower case, whereas iOS generates them in capitals. */
const lowerCaseIdSchema = idSchema.toLowerCase();

export const listItemSchema = z.object({
  id: lowerCaseIdSchema,
  text: itemTextSchema,
  qty: itemQtySchema.nullable().default(null),
  checked: z.boolean(),
  productId: lowerCaseIdSchema.nullable().default(null),
  recipeId: lowerCaseIdSchema.nullable().default(null),
  /** A deleted item is kept as a tombstone, so that an older copy cannot bring it back. */
  deleted: z.boolean().default(false),
  updatedAt: timestampSchema,
});
export type ListItem = z.infer<typeof listItemSchema>;

/** What a shopper asks to add. */
export interface ListItemDraft {
  text: string;
  /** Free text. Amounts written by `formatAmount` are added up. */
  qty?: string | null;
  productId?: string | null;
  recipeId?: string | null;
}
