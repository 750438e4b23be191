import { randomBytes } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import { connectDatabase, type Database } from '../src/platform/database/connection';
import { loadEnvironment } from '../src/platform/settings';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/punnet';

/** DATABASE_URL, with the default that only development, tests and benchmarks have. */
export function getDevelopmentDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeOnServer(databaseUrl: string, statement: RawBuilder<unknown>): Promise<void> {
  const db = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), 1);
  try {
    await statement.execute(db.withoutPlugins());
  } finally {
    await db.destroy();
  }
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  const template = sql.id(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  return executeOnServer(
    databaseUrl,
    sql`create database ${name} template ${template} encoding 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  return executeOnServer(databaseUrl, sql`drop database if exists ${name} with (force)`);
}

/** Creates a database with a random name, empty or cloned from a template, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `punnet_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

/** The number of queries in `db` that are waiting for a lock. */
export async function countBlockedQueries(db: Database): Promise<number> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}
