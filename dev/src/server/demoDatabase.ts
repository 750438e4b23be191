import { connectDatabase, type Database } from '@punnet/server/platform/database/connection';
import { migrateDatabase } from '@punnet/server/platform/database/migrate';
import { getErrorCode, OperatorError } from '@punnet/server/platform/operatorError';
import { createDatabase, dropDatabase } from '@punnet/server/test/databases';
import { sql } from 'kysely';

import { isDemoId } from '../demo/demoIds';

const MISSING_DATABASE_CODE = '3D000';

function createOtherContentError(): OperatorError {
  return new OperatorError(
    'The database at DATABASE_URL holds content that is not the demo, so it was left as it is. ' +
      'Set DATABASE_URL to a new or empty database.',
  );
}

async function connectOrCreateDatabase(databaseUrl: string): Promise<Database> {
  try {
    return await connectDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof Error) || getErrorCode(error.cause) !== MISSING_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(databaseUrl);
    return connectDatabase(databaseUrl);
  }
}

async function hasRows(db: Database, tableNames: string[]): Promise<boolean> {
  for (const name of tableNames) {
    const { rows } = await sql`select from ${sql.table(name)} limit 1`.execute(db.withoutPlugins());
    if (rows.length > 0) {
      return true;
    }
  }
  return false;
}

async function listTableNames(db: Database, schemaName: string): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables.filter(table => table.schema === schemaName).map(table => table.name);
}

/** A seeded database that a chain has started to use has accounts, or stores or products of its own. */
async function isInUse(db: Database): Promise<boolean> {
  const rows = await db
    .selectFrom('store')
    .select('id')
    .unionAll(db.selectFrom('product').select('id'))
    .execute();
  return rows.some(row => !isDemoId(row.id)) || hasRows(db, ['member', 'staff', 'till_key']);
}

async function assertEmptyOrOnlySeeded(db: Database): Promise<void> {
  const isSeeded = (await listTableNames(db, 'demo')).length > 0;
  const hasOtherContent = isSeeded
    ? await isInUse(db)
    : await hasRows(db, await listTableNames(db, 'public'));
  if (hasOtherContent) {
    throw createOtherContentError();
  }
}

/** Only `npm run dev` creates demo.clock, so a database that has it holds no real chain. */
async function isWorkbenchDatabase(db: Database): Promise<boolean> {
  return (await listTableNames(db, 'demo')).includes('clock');
}

async function assertDisposable(db: Database): Promise<void> {
  if (!(await isWorkbenchDatabase(db))) {
    await assertEmptyOrOnlySeeded(db);
  }
}

/** For `npm run seed`. Creates and migrates the database as needed. */
export async function openSeedDatabase(databaseUrl: string): Promise<Database> {
  const db = await connectOrCreateDatabase(databaseUrl);
  if (await isWorkbenchDatabase(db)) {
    throw new OperatorError(
      'The database at DATABASE_URL belongs to `npm run dev`, and holds its test logins. ' +
        'Set DATABASE_URL to a new or empty database.',
    );
  }
  await assertEmptyOrOnlySeeded(db);
  await migrateDatabase(db);
  await sql`
    create schema if not exists demo;
    create table if not exists demo.seed as select now() as seeded_at
  `.execute(db);
  return db;
}

/** For `npm run dev`. Creates and migrates the database as needed. */
export async function openDemoDatabase(databaseUrl: string): Promise<Database> {
  const db = await connectOrCreateDatabase(databaseUrl);
  await assertDisposable(db);
  await migrateDatabase(db);
  await sql`
    create schema if not exists demo;
    create table if not exists demo.clock as select 0::bigint as offset_ms
  `.execute(db);
  return db;
}

export async function resetDemoDatabase(databaseUrl: string): Promise<void> {
  const db = await connectOrCreateDatabase(databaseUrl);
  await assertDisposable(db).finally(() => db.destroy());
  await dropDatabase(databaseUrl);
}
