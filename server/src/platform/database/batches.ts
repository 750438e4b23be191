import { type RawBuilder, sql } from 'kysely';
import chunk from 'lodash/chunk.js';

// PostgreSQL accepts at most 65,535 parameters in one statement.
const BATCH_SIZE = 1000;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, BATCH_SIZE);
}

/** For `doUpdateSet`: assigns each column of `batch` the value that the insert proposed. */
export function buildUpsertAssignments(batch: object[]): Record<string, RawBuilder<never>> {
  const columnNames = Object.keys(batch[0] ?? {});
  return Object.fromEntries(columnNames.map(name => [name, sql.ref<never>(`excluded.${name}`)]));
}
