import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../test/databases';
import { connectDatabase } from './connection';
import { DatabaseUnavailableError } from './unavailableError';

const databaseUrl = await createTemporaryDatabase();
afterAll(() => dropDatabase(databaseUrl));

async function openSingleConnection(statementTimeoutMs?: number) {
  const db = await connectDatabase(databaseUrl, 1, statementTimeoutMs);
  onTestFinished(() => db.destroy());
  return db;
}

async function getBackendPid(db) {
  return (await sql`select pg_backend_pid() as pid`.execute(db)).rows[0].pid;
}

it('does not hand a terminated connection to the next query', async () => {
  const db = await openSingleConnection();

  const [terminated, next] = await Promise.allSettled([
    sql`select pg_terminate_backend(pg_backend_pid())`.execute(db),
    sql`select 1`.execute(db),
  ]);

  expect(terminated.reason).toBeInstanceOf(DatabaseUnavailableError);
  expect(next.status).toBe('fulfilled');
});

it('keeps the connection after an error in a statement', async () => {
  const db = await openSingleConnection();
  const pid = await getBackendPid(db);

  await expect(sql`select 1 / 0`.execute(db)).rejects.toMatchObject({ code: '22012' });

  expect(await getBackendPid(db)).toBe(pid);
});

it('cancels a statement that exceeds the timeout', async () => {
  const db = await openSingleConnection(500);

  await expect(sql`select pg_sleep(30)`.execute(db)).rejects.toThrow(DatabaseUnavailableError);
});

it('recovers when a migration changes the columns of a prepared statement', async () => {
  const db = await openSingleConnection();
  const query = sql`select * from sample where id = ${1}`;
  await sql`create table sample as select 1 as id`.execute(db);
  await query.execute(db);

  await sql`alter table sample add name text`.execute(db);

  await expect(query.execute(db)).rejects.toThrow(DatabaseUnavailableError);
  expect((await query.execute(db)).rows).toEqual([{ id: 1, name: null }]);
});
