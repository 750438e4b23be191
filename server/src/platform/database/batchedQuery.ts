import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';

const MAX_BATCH_SIZE = 50;
/** A batch starts once it has this fraction of the inputs that are running. */
const MIN_BATCH_FRACTION = 1 / 3;
/** Bounds the delay that slow statements cause to the batch after them. */
export const MAX_BATCH_WAIT_MS = 20;

/** Runs `callback` after the event loop has read its sockets once more. */
function runAfterNextPoll(callback: () => void): void {
  setImmediate(() => setImmediate(callback));
}

/**
 * Lets concurrent requests share a statement, because a round trip costs more than a row. Inputs
 * collect while larger batches run, so an idle server adds no wait and a busy one sends few small
 * batches. `runBatch` returns one result for each input, in order. Nothing is cached.
 */
export function createBatchedQuery<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  let waitingInputCount = 0;
  let runningInputCount = 0;
  let dispatchCallbacks: (() => void)[] = [];
  let timeout: NodeJS.Timeout | undefined;

  function dispatchWaitingBatches(): void {
    clearTimeout(timeout);
    timeout = undefined;
    dispatchCallbacks.forEach(runAfterNextPoll);
    dispatchCallbacks = [];
  }

  function dispatchOrWait(): void {
    if (waitingInputCount >= runningInputCount * MIN_BATCH_FRACTION) {
      dispatchWaitingBatches();
    } else if (dispatchCallbacks.length > 0) {
      timeout ??= setTimeout(dispatchWaitingBatches, MAX_BATCH_WAIT_MS);
    }
  }

  async function startBatch(inputs: readonly Input[]): Promise<Result[]> {
    waitingInputCount -= inputs.length;
    runningInputCount += inputs.length;
    try {
      return await runBatch(inputs);
    } finally {
      runningInputCount -= inputs.length;
      dispatchOrWait();
    }
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    batchScheduleFn: dispatch => dispatchCallbacks.push(dispatch),
    maxBatchSize: MAX_BATCH_SIZE,
  });

  return input => {
    const result = loader.load(input);
    waitingInputCount += 1;
    dispatchOrWait();
    return result;
  };
}

/** An array parameter. The subquery hides its length, so that one plan serves every batch. */
export function buildBatchArray(
  values: readonly unknown[],
  type: 'bigint' | 'text' | 'uuid',
): RawBuilder<unknown> {
  const arrayType = sql.raw(`${type}[]`);
  return sql`(select ${values}::${arrayType})::${arrayType}`;
}
