import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import { DatabaseUnavailableError, isTransientFailure } from './unavailableError';

// Statements with a variable number of parameters would otherwise fill each connection's memory.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 50;

/**
 * Does two things that Kysely does not. It names each statement, so that a connection parses and
 * plans it once, and it destroys a connection that failed instead of returning it to `pool`.
 */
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
    let failure: DatabaseUnavailableError | undefined;

    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      // A rollback would only wait for a second timeout. Closing the connection has its effect.
      if (failure) {
        throw failure;
      }
      try {
        return await client.query({ name: getStatementName(text, values.length), text, values });
      } catch (error) {
        if (isTransientFailure(error)) {
          failure = new DatabaseUnavailableError(error);
        }
        throw failure ?? error;
      }
    }

    function release(): void {
      const shouldDestroy = failure !== undefined;
      client.release(shouldDestroy);
    }

    // The cast drops Kysely's cursor overload, which only `.stream()` calls.
    return { query, release } as unknown as PostgresPoolClient;
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    const wrapper = wrappersByClient.get(client) ?? wrapClient(client);
    wrappersByClient.set(client, wrapper);
    return wrapper;
  }

  return { connect, end: () => pool.end() };
}
