import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Statements with a variable number of parameters would otherwise fill each connection's memory.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 50;

/** Names each statement, so that a connection parses and plans it once. Kysely does not. */
export function createPreparedStatementPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    // A text without parameters may hold several statements, which cannot be prepared.
    const isPreparable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
    if (isPreparable && !namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      return client.query({ name: getStatementName(text, values.length), text, values });
    }
    // The cast drops Kysely's cursor overload, which only `.stream()` calls.
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const wrapper = wrappersByClient.get(client) ?? wrapClient(client);
    wrappersByClient.set(client, wrapper);
    return wrapper;
  }

  return { connect, end: () => pool.end() };
}
