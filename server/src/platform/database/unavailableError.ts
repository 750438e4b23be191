import pg from 'pg';

/** The database did not answer. A write may or may not have committed, and a retry may succeed. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super(`The database is unavailable: ${String(cause)}`, { cause });
  }
}

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // Connection exception
  '25006', // Read-only transaction, on a former primary after a failover
  '25P03', // Idle-in-transaction timeout
  '53', // Insufficient resources
  '57', // Shutdown, terminated backend or statement timeout
];

/** Whether a query's `error` comes from the connection or the server, not from the statement. */
export function isTransientFailure(error: unknown): boolean {
  // The driver reports a closed socket and its own timeout as plain errors.
  if (!(error instanceof pg.DatabaseError)) {
    return !(error instanceof TypeError);
  }
  // A migration changed the columns of a statement that this connection has prepared.
  const hasStalePlan = error.routine === 'RevalidateCachedQuery';
  return hasStalePlan || TRANSIENT_SQLSTATE_PREFIXES.some(prefix => error.code?.startsWith(prefix));
}
