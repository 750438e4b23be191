import { type RawBuilder, sql } from 'kysely';

const MAX_CODE_POINT = '\u{10FFFF}';

/**
 * Matches the values of `column` that start with `prefix`, using its index in the "C" collation.
 * It is a range because a prepared statement's generic plan cannot use an index for `like`.
 */
export function buildPrefixCondition(column: string, prefix: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} collate "C" between ${prefix} and ${prefix + MAX_CODE_POINT}`;
}
