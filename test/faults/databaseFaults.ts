import { connectDatabase } from '@punnet/server/platform/database/connection';
import { replaceDatabaseName } from '@punnet/server/test/databases';
import { sql } from 'kysely';
import { afterAll } from 'vitest';

const TERMINATION_TIMEOUT_MS = 5000;

/** Each fault affects one database only, and none of the others on its PostgreSQL server. */
export interface DatabaseFaults {
  terminateConnections: () => Promise<void>;
  /** Terminates the connections, and refuses new ones until `run` has finished. */
  runDuringOutage: <Result>(run: () => Promise<Result>) => Promise<Result>;
}

export async function setUpDatabaseFaults(databaseUrl: string): Promise<DatabaseFaults> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const db = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), 1);
  afterAll(() => db.destroy());

  async function terminateConnections(): Promise<void> {
    await sql`
      select pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) from pg_stat_activity
      where datname = ${databaseName} and backend_type = 'client backend'
    `.execute(db);
  }

  async function setConnectionsAllowed(isAllowed: boolean): Promise<void> {
    await sql`
      alter database ${sql.id(databaseName)} allow_connections ${sql.lit(isAllowed)}
    `.execute(db.withoutPlugins());
  }

  async function runDuringOutage<Result>(run: () => Promise<Result>): Promise<Result> {
    await setConnectionsAllowed(false);
    try {
      await terminateConnections();
      return await run();
    } finally {
      await setConnectionsAllowed(true);
    }
  }

  return { terminateConnections, runDuringOutage };
}
