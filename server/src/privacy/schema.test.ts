import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { listPurgeForeignKeys } from '../../test/memberData';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

it('has no foreign key that would block a purge', async () => {
  const foreignKeys = await listPurgeForeignKeys(server.db);

  expect(foreignKeys).toContainEqual(expect.objectContaining({ tableName: 'card_token' }));
  expect(foreignKeys.filter(foreignKey => foreignKey.blocksDeletion)).toEqual([]);
});

it('indexes every foreign key that a purge follows', async () => {
  const foreignKeys = await listPurgeForeignKeys(server.db);

  expect(foreignKeys.filter(foreignKey => !foreignKey.isIndexed)).toEqual([]);
});

it('declares a foreign key on every member_id and card_id column', async () => {
  const { rows: columns } = await sql`
    select table_name, column_name
    from information_schema.columns natural join information_schema.tables
    where table_type = 'BASE TABLE' and column_name ~ '(member|card)_id$'
  `.execute(server.db);

  const foreignKeys = await listPurgeForeignKeys(server.db);

  expect(columns).not.toEqual([]);
  for (const column of columns) {
    expect(foreignKeys).toContainEqual(expect.objectContaining(column));
  }
});
