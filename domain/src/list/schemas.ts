import { z } from 'zod';

import { createTextSchema, idSchema, timestampInputSchema, timestampSchema } from '../api';

export const MAX_ITEM_TEXT_LENGTH = 120;
const MAX_ITEM_QTY_LENGTH = 120;
/** The app refuses to add to a list of this size. */
export const MAX_LIST_ITEMS = 500;
/** The server's limit, for a list and for a request. Two full lists can still be joined. */
export const MAX_SYNCED_ITEMS = 2 * MAX_LIST_ITEMS;

const itemTextSchema = createTextSchema(MAX_ITEM_TEXT_LENGTH).min(1, 'Give the item a name.');
const itemQtySchema = createTextSchema(MAX_ITEM_QTY_LENGTH);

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

/** An item as a client sends it. One that omits `productId` leaves the stored link alone. */
export const sentListItemSchema = listItemSchema.extend({
  productId: lowerCaseIdSchema.nullish(),
  updatedAt: timestampInputSchema,
});
export type SentListItem = z.infer<typeof sentListItemSchema>;

/** An edit that is not stamped yet. `updatedAt` is that of the version it was made from. */
export type ListChange = Omit<ListItem, 'updatedAt'> & { updatedAt?: string };

/** What a shopper asks to add. */
export const listItemDraftSchema = z.object({
  text: itemTextSchema,
  /** Free text. Amounts written by `formatAmount` are added up. */
  qty: itemQtySchema.nullish(),
  productId: idSchema.nullish(),
  recipeId: idSchema.nullish(),
});
export type ListItemDraft = z.infer<typeof listItemDraftSchema>;

export const lineEditSchema = z.object({ text: itemTextSchema, qty: itemQtySchema });
export type LineEdit = z.infer<typeof lineEditSchema>;
