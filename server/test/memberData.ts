import { sql } from 'kysely';

import type { Database } from '../src/platform/database/connection';

interface ForeignKey {
  tableName: string;
  columnName: string;
  parentTableName: string;
  blocksDeletion: boolean;
  isIndexed: boolean;
}

/** The foreign keys to `member`, and to every table that a member's deletion cascades to. */
export async function listPurgeForeignKeys(db: Database): Promise<ForeignKey[]> {
  // In confdeltype, 'c' is ON DELETE CASCADE and 'n' is ON DELETE SET NULL.
  const { rows } = await sql<ForeignKey>`
    with recursive purged_table (oid) as (
      select 'member'::regclass::oid
      union
      select conrelid from pg_constraint join purged_table on confrelid = purged_table.oid
      where confdeltype = 'c'
    )
    select conrelid::regclass::text as table_name,
      attname as column_name,
      confrelid::regclass::text as parent_table_name,
      confdeltype not in ('c', 'n') as blocks_deletion,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as is_indexed
    from pg_constraint
    join purged_table on confrelid = purged_table.oid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
  `.execute(db);
  return rows;
}

/** The tables, of any schema, with a row that holds one of `values` as text, JSON or bytes. */
export async function findTablesContaining(db: Database, values: string[]): Promise<string[]> {
  const patterns = values
    .flatMap(value => [value, Buffer.from(value).toString('hex')])
    .map(value => `%${value}%`);
  const { rows: tables } = await sql<{ name: string }>`
    select oid::regclass::text as name from pg_class
    where relkind in ('r', 'p', 'm') and not relispartition
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
  `.execute(db);

  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.raw(name)} as scanned_row where scanned_row::text ilike any(${patterns}) limit 1
    `.execute(db);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
