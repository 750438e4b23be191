import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';

const MAX_BATCH_SIZE = 50;

/**
 * Lets the requests of one event loop iteration share a statement, because a round trip costs more
 * than a row. `runBatch` returns one result for each input, in order. Nothing is cached.
 */
export function createBatchedQuery<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MAX_BATCH_SIZE,
  });
  return input => loader.load(input);
}

/** An array parameter. The subquery hides its length, so that one plan serves every batch. */
export function buildBatchArray(
  values: readonly unknown[],
  type: 'bigint' | 'bytea' | 'json' | 'text' | 'uuid',
): RawBuilder<unknown> {
  const arrayType = sql.raw(`${type}[]`);
  return sql`(select ${values}::${arrayType})::${arrayType}`;
}
