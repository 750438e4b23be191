import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeEach, inject, vi } from 'vitest';

import { connectDatabase, type Database } from '../src/platform/database/connection';
import { createLogger } from '../src/platform/logger';
import { type Environment, parseSettings } from '../src/platform/settings';
import { createServer, type Server } from '../src/server';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { createInbox, type Inbox } from './inbox';
import { createTestClient, type TestClient } from './testClient';
import { createTestClock, TEST_START_TIME, type TestClock } from './testClock';

export const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Punnet <hello@example.com>',
  PUBLIC_URL: 'https://punnet.example.com',
  APP_SECRET: 'a-secret-that-only-the-tests-use',
};

export interface TestServer extends Server {
  db: Database;
  clock: TestClock;
  inbox: Inbox;
  guest: TestClient;
  logLines: string[];
  /** Resolves once no job is queued, running or waiting for a retry. */
  waitForJobs: () => Promise<void>;
}

// One statement, so that foreign keys are checked only after every table is empty.
async function deleteAllRows(db: Database): Promise<void> {
  const tables = await db.introspection.getTables();
  const deletions = tables
    .filter(table => table.schema === 'public' && !table.isView)
    .map(({ name }) => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.table(name)})`);
  await sql`with ${sql.join(deletions)} delete from pgboss.job`.execute(db);
}

async function hasNoPendingJobs(db: Database): Promise<boolean> {
  const { rows } = await sql`select from pgboss.job where state < 'completed' limit 1`.execute(db);
  return rows.length === 0;
}

/** Starts a server on its own database for one test file. Each test begins with no rows. */
export async function setUpTestServer(environment: Environment = {}): Promise<TestServer> {
  const temporaryMediaDirectory = await mkdtemp(path.join(tmpdir(), 'punnet-media-'));
  const settings = parseSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseUrl')),
    MEDIA_DIR: temporaryMediaDirectory,
    ...environment,
  });
  const db = await connectDatabase(settings.databaseUrl);
  const clock = createTestClock();
  const inbox = createInbox();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => void logLines.push(line) });
  const server = await createServer({ settings, db, mailer: inbox, clock, logger });

  beforeEach(async ({ onTestFailed }) => {
    await deleteAllRows(db);
    clock.set(TEST_START_TIME);
    inbox.clear();
    logLines.length = 0;
    server.context.contentCache.clear();
    onTestFailed(() => console.error(logLines.filter(line => line.includes('"err"')).join('')));
  });

  afterAll(async () => {
    await server.close();
    await db.destroy();
    await dropDatabase(settings.databaseUrl);
    await rm(temporaryMediaDirectory, { recursive: true });
  });

  async function waitForJobs(): Promise<void> {
    await vi.waitUntil(() => hasNoPendingJobs(db), { timeout: 15_000 });
  }

  return {
    ...server,
    db,
    clock,
    inbox,
    logLines,
    waitForJobs,
    guest: createTestClient(server.http),
  };
}
