import upperFirst from 'lodash/upperFirst.js';

import { addQuantities, splitLeadingQuantity } from '../quantities';
import { getLastWordKey, getNameKey } from './nameKey';
import {
  type ListChange,
  type ListItem,
  type ListItemDraft,
  listItemDraftSchema,
  MAX_LIST_ITEMS,
} from './schemas';

export type AdditionRefusal = 'invalid' | 'full';

/** Turns "500 g flour" into Flour, 500 g. */
export function parseTypedItem(input: string): ListItemDraft {
  const { text, qty } = splitLeadingQuantity(input.trim());
  return { text: qty ? upperFirst(text) : text, qty };
}

function isSameIngredient(item: ListChange, draft: ListItemDraft): boolean {
  if (!item.productId || !draft.productId) {
    return getNameKey(item.text) === getNameKey(draft.text);
  }
  if (item.productId !== draft.productId) {
    return false;
  }
  // Recipes can use one product as different things, such as zest and juice, which are two lines.
  const areBothFromRecipes = Boolean(item.recipeId && draft.recipeId);
  return !areBothFromRecipes || getLastWordKey(item.text) === getLastWordKey(draft.text);
}

function createItem(draft: ListItemDraft, id: string): ListChange {
  const { text, qty = null, productId = null, recipeId = null } = draft;
  return { id, text, qty, productId, recipeId, checked: false, deleted: false };
}

/** Returns null when the combined amounts are too long for one item. */
function combineWithItem(item: ListChange, draft: ListItemDraft): ListChange | null {
  // A ticked item is already bought, so its amount and recipe no longer count.
  const needed = item.checked ? { ...item, checked: false, qty: null, recipeId: null } : item;
  const combined = {
    ...needed,
    qty: addQuantities(needed.qty, draft.qty ?? null),
    productId: needed.productId ?? draft.productId ?? null,
    recipeId: needed.recipeId ?? draft.recipeId ?? null,
  };
  return listItemDraftSchema.safeParse(combined).success ? combined : null;
}

/** The changes that add every draft, each ingredient once. A refusal adds none of them. */
export function planAdditions(
  liveItems: ListItem[],
  drafts: ListItemDraft[],
  createId: () => string,
): { changes: ListChange[]; refusal?: AdditionRefusal } {
  const parsedDrafts = listItemDraftSchema.array().safeParse(drafts);
  if (!parsedDrafts.success) {
    return { changes: [], refusal: 'invalid' };
  }

  const itemsById = new Map<string, ListChange>(liveItems.map(item => [item.id, item]));
  const changesById = new Map<string, ListChange>();
  for (const draft of parsedDrafts.data) {
    const matches = [...itemsById.values()].filter(item => isSameIngredient(item, draft));
    const match = matches.find(item => !item.checked) ?? matches[0];
    const change = (match && combineWithItem(match, draft)) ?? createItem(draft, createId());
    itemsById.set(change.id, change);
    changesById.set(change.id, change);
  }

  const isOverLimit = itemsById.size > Math.max(MAX_LIST_ITEMS, liveItems.length);
  return isOverLimit ? { changes: [], refusal: 'full' } : { changes: [...changesById.values()] };
}
