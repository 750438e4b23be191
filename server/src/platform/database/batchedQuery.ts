import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';
import once from 'lodash/once.js';

const MAX_BATCH_SIZE = 50;
/** Bounds the delay that a slow statement causes to the batch after it. */
export const MAX_BATCH_WAIT_MS = 20;

/**
 * Lets concurrent requests share a statement, because a round trip costs more than a row. A batch
 * collects inputs while the previous one runs, so an idle server adds no wait. `runBatch` returns
 * one result for each input, in order. Nothing is cached.
 */
export function createBatchedQuery<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  let latestBatch: Promise<unknown> = Promise.resolve();

  function startBatch(inputs: readonly Input[]): Promise<Result[]> {
    const batch = runBatch(inputs);
    latestBatch = Promise.allSettled([batch]);
    return batch;
  }

  function scheduleBatch(dispatch: () => void): void {
    const dispatchOnce = once(dispatch);
    const timeout = setTimeout(dispatchOnce, MAX_BATCH_WAIT_MS);
    void latestBatch.then(() => {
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
