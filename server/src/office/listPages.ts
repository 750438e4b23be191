import type { ListPage, ListQuery } from '@punnet/domain/office';
import { createSearchMatcher, normalizeSearchText } from '@punnet/domain/search';
import type { SelectQueryBuilder, Simplify } from 'kysely';
import orderBy from 'lodash/orderBy.js';

function getSortKey(value: unknown): unknown {
  return typeof value === 'string' ? normalizeSearchText(value) : value;
}

/** Searches, sorts and pages in memory, which suits editors' content. */
export function createListPage<Item>(
  records: Item[],
  { q, sort, order, page, perPage }: ListQuery<keyof Item & string>,
  getSearchText: (record: Item) => string,
): ListPage<Item> {
  const matchesQuery = createSearchMatcher(q);
  const matches = records.filter(record =>
    matchesQuery(normalizeSearchText(getSearchText(record))),
  );
  const sorted = orderBy(matches, [record => getSortKey(record[sort]), 'id'], order);
  return { items: sorted.slice((page - 1) * perPage, page * perPage), total: matches.length };
}

/** Pages an ordered query without counting its rows, which suits a table that keeps growing. */
export async function selectListPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { page, perPage }: ListQuery,
): Promise<ListPage<Simplify<Row>>> {
  const rows = await query
    .offset((page - 1) * perPage)
    .limit(perPage + 1)
    .execute();
  return { items: rows.slice(0, perPage), hasNextPage: rows.length > perPage };
}
