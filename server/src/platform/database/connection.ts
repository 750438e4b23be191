import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { getErrorCode, OperatorError } from '../operatorError';
import { createPreparedStatementPool } from './preparedStatementPool';
import type { DB } from './schema.generated';

/** The connection pool, or a transaction on it. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5000;

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // The default turns a date into midnight in the server's time zone.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return parsers;
}

function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  if (getErrorCode(error) === 'ERR_INVALID_URL') {
    return 'DATABASE_URL is not a valid URL. Percent-encode special characters in the password.';
  }
  const { host, port, user = '', database = '' } = new pg.Client(databaseUrl);
  const server = `PostgreSQL at ${host}:${port}`;
  switch (getErrorCode(error)) {
    case '28P01':
    case '28000':
      return (
        `${server} refused the login of "${user}". Correct the user and password in ` +
        `DATABASE_URL, or set the password: sudo -u postgres psql -c "\\password ${user}"`
      );
    case '3D000':
      return `${server} has no database "${database}". Create it: createdb ${database}`;
    default:
      return (
        `Cannot connect to ${server} (${getErrorCode(error) ?? String(error)}). ` +
        'Start PostgreSQL, or correct DATABASE_URL.'
      );
  }
}

// Without a listener, a dropped connection ends the process. Its query rejects on its own.
function ignoreConnectionError(): void {}

function createTimeoutOptions(statementTimeoutMs: number): pg.PoolConfig {
  return {
    statement_timeout: statementTimeoutMs,
    // Releases the locks of a process that froze or lost its network in a transaction.
    idle_in_transaction_session_timeout: statementTimeoutMs,
    // Measured by the client, for a database that no longer answers at all.
    query_timeout: statementTimeoutMs + CONNECTION_TIMEOUT_MS,
  };
}

/** Without `statementTimeoutMs`, statements may run for any length of time. */
export async function connectDatabase(
  databaseUrl: string,
  poolSize = 10,
  statementTimeoutMs?: number,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: poolSize,
    types: createTypeParsers(),
    ...(statementTimeoutMs !== undefined && createTimeoutOptions(statementTimeoutMs)),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(describeConnectionFailure(databaseUrl, error), { cause: error });
  }

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparedStatementPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
