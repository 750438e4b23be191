import sortBy from 'lodash/sortBy.js';

import { addQuantities } from '../quantities';
import { getNameKey } from './nameKey';
import type { LineEdit, ListChange, ListItem } from './schemas';

/** One row of the list. It has several items when two phones, or a guest, added the same thing. */
export interface ListLine extends Omit<ListItem, 'deleted' | 'updatedAt'> {
  items: ListItem[];
}

function addToLine(line: ListLine, item: ListItem): ListLine {
  return {
    ...line,
    qty: addQuantities(line.qty, item.qty),
    productId: line.productId ?? item.productId,
    recipeId: line.recipeId ?? item.recipeId,
    items: [...line.items, item],
  };
}

/** By name. Duplicates are combined for display only, so that no sync can drop or double an amount. */
export function groupIntoLines(liveItems: ListItem[]): ListLine[] {
  const linesByKey = new Map<string, ListLine>();
  for (const item of sortBy(liveItems, [({ text }) => getNameKey(text), 'id'])) {
    const key = `${item.checked}:${getNameKey(item.text)}`;
    const line = linesByKey.get(key);
    linesByKey.set(key, line ? addToLine(line, item) : { ...item, items: [item] });
  }
  return [...linesByKey.values()];
}

/** Leaves the line with one item. A new name drops its product and recipe. */
export function planLineEdit(line: ListLine, { text, qty }: LineEdit): ListChange[] {
  const isRenamed = getNameKey(text) !== getNameKey(line.text);
  const content = {
    text,
    qty: qty || null,
    productId: isRenamed ? null : line.productId,
    recipeId: isRenamed ? null : line.recipeId,
  };
  return line.items.map(item =>
    item.id === line.id ? { ...item, ...content } : { ...item, deleted: true },
  );
}
