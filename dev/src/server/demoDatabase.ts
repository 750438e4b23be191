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

async function assertEmptyOrDemoDatabase(db: Database): Promise<void> {
  const tables = await db.introspection.getTables();
  if (tables.some(({ schema, name }) => schema === 'demo' && name === 'clock')) {
    return;
  }
  for (const { name } of tables.filter(({ schema }) => schema === 'public')) {
    const { rows } = await sql`select from ${sql.table(name)} limit 1`.execute(db.withoutPlugins());
    if (rows.length > 0) {
      throw createOtherContentError();
    }
  }
}

/** Creates and migrates the database as needed. Refuses one that holds a real chain. */
export async function openDemoDatabase(databaseUrl: string): Promise<Database> {
  const db = await connectOrCreateDatabase(databaseUrl);
  await assertEmptyOrDemoDatabase(db);
  await migrateDatabase(db);
  await sql`
    create schema if not exists demo;
    create table if not exists demo.clock as select 0::bigint as offset_ms
  `.execute(db);
  return db;
}

export async function resetDemoDatabase(databaseUrl: string): Promise<void> {
  const db = await connectOrCreateDatabase(databaseUrl);
  await assertEmptyOrDemoDatabase(db);
  await db.destroy();
  await dropDatabase(databaseUrl);
}

/** Refuses a demo database to which editors have since added stores or products. */
export async function assertOnlyDemoContent(db: Database): Promise<void> {
  const rows = await db
    .selectFrom('store')
    .select('id')
    .unionAll(db.selectFrom('product').select('id'))
    .execute();
  if (!rows.every(row => isDemoId(row.id))) {
    throw createOtherContentError();
  }
}
