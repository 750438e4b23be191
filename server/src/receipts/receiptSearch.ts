import { normalizeSearchText } from '@punnet/domain/search';
import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import { LINE_PRODUCT_ID } from './lineProduct';

const MAX_WORD_COUNT = 6;

interface SearchEntry {
  id: string;
  searchName: string;
}

/** Includes archived products, which old receipts still name. */
function listSearchEntries(
  { db, contentCache }: ServerContext,
  table: 'product' | 'store',
): Promise<SearchEntry[]> {
  return contentCache.getOrLoad(`search-entries:${table}`, async () => {
    const rows = await db.selectFrom(table).select(['id', 'name']).execute();
    return rows.map(({ id, name }) => ({ id, searchName: normalizeSearchText(name) }));
  });
}

function findMatchingIds(entries: SearchEntry[], word: string): string[] {
  return entries.filter(entry => entry.searchName.includes(word)).map(entry => entry.id);
}

/** One condition on `receipt` for each word, which its store, a product or a label must contain. */
export async function buildSearchConditions(
  context: ServerContext,
  searchText: string,
): Promise<RawBuilder<boolean>[]> {
  const stores = await listSearchEntries(context, 'store');
  const products = await listSearchEntries(context, 'product');
  const words = normalizeSearchText(searchText).split(' ', MAX_WORD_COUNT);

  // An aggregate rather than EXISTS, which the planner may turn into a scan of all members' lines.
  return words.map(
    word => sql<boolean>`(
      receipt.store_id = any(${findMatchingIds(stores, word)})
      or (
        select bool_or(
          strpos(line.search_label, ${word}) > 0
          or ${LINE_PRODUCT_ID} = any(${findMatchingIds(products, word)})
        )
        from receipt_line line where line.receipt_id = receipt.id
      )
    )`,
  );
}
