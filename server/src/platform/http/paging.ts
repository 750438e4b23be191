const PAGE_SIZE = 30;

/** One row more than a page holds shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Takes the result of a query limited to PAGE_QUERY_LIMIT. The cursor is the last item's id. */
export function createPage<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}
