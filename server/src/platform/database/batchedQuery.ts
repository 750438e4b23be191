import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';
import once from 'lodash/once.js';

const MAX_BATCH_SIZE = 50;
/** Two, so that one batch executes while the other waits for its commit. */
const MAX_RUNNING_BATCHES = 2;
/** Bounds the delay that slow statements cause to the batch after them. */
export const MAX_BATCH_WAIT_MS = 20;

/**
 * Lets concurrent requests share a statement, because a round trip costs more than a row. Inputs
 * collect while earlier batches run, so an idle server adds no wait.
 * `runBatch` returns one result for each input, in order. Nothing is cached.
 */
export function createBatchedQuery<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const runningBatches = new Set<Promise<unknown>>();

  function startBatch(inputs: readonly Input[]): Promise<Result[]> {
    const results = runBatch(inputs);
    const batch: Promise<unknown> = Promise.allSettled([results]).then(() =>
      runningBatches.delete(batch),
    );
    runningBatches.add(batch);
    return results;
  }

  function scheduleBatch(dispatch: () => void): void {
    if (runningBatches.size < MAX_RUNNING_BATCHES) {
      setImmediate(dispatch);
      return;
    }
    const dispatchOnce = once(dispatch);
    const timeout = setTimeout(dispatchOnce, MAX_BATCH_WAIT_MS);
    void Promise.race(runningBatches).then(() => {
      clearTimeout(timeout);
      setImmediate(dispatchOnce);
    });
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    batchScheduleFn: scheduleBatch,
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
