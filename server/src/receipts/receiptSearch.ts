import { normalizeSearchText } from '@punnet/domain/search';
import { type RawBuilder, sql } from 'kysely';

import { getOrLoadContent } from '../content/contentRevision';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { LINE_PRODUCT_ID } from './lineProduct';

const MAX_WORD_COUNT = 6;

interface SearchEntry {
  id: string;
  searchName: string;
}

/** Includes archived products, which old receipts still name. */
async function selectSearchEntries(
  db: Database,
  table: 'product' | 'store',
): Promise<SearchEntry[]> {
  const rows = await db.selectFrom(table).select(['id', 'name']).execute();
  return rows.map(({ id, name }) => ({ id, searchName: normalizeSearchText(name) }));
}

function findMatchingIds(entries: SearchEntry[], word: string): string[] {
  return entries.filter(entry => entry.searchName.includes(word)).map(entry => entry.id);
}

/** One condition on `receipt` for each word, which its store, a product or a label must contain. */
export async function buildSearchConditions(
  context: ServerContext,
  searchText: string,
): Promise<RawBuilder<boolean>[]> {
  const { db, contentCache } = context;
  const stores = await contentCache.getOrLoad('store-names', () =>
    selectSearchEntries(db, 'store'),
  );
  const products = await getOrLoadContent(context, 'product-names', () =>
    selectSearchEntries(db, 'product'),
  );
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
