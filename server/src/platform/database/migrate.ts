import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';

import { resolveProjectPath } from '../paths';
import type { Database } from './connection';

const MIGRATION_DIRECTORY = resolveProjectPath('server/migrations');

function createSqlMigration(fileName: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8')).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter(name => name.endsWith('.sql'));
  return Object.fromEntries(fileNames.map(name => [name, createSqlMigration(name)]));
}

/** Applies the pending migrations in one transaction, under a lock shared by all processes. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Database migration failed and was rolled back', { cause: error });
  }
}
