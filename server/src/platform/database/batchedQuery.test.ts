import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createBatchedQuery, MAX_BATCH_WAIT_MS } from './batchedQuery';

const LARGE_BATCH = [1, 2, 3, 4, 5, 6];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createDoublingQuery(statementDurationMs) {
  const batches = [];
  const runQuery = createBatchedQuery(async inputs => {
    batches.push(inputs);
    await new Promise(resolve => setTimeout(resolve, statementDurationMs));
    return inputs.map(input => input * 2);
  });
  return { batches, runQuery };
}

it('gives each caller of a batch its own result', async () => {
  const { runQuery } = createDoublingQuery(1);

  const results = Promise.all([runQuery(1), runQuery(2)]);
  await vi.runAllTimersAsync();

  expect(await results).toEqual([2, 4]);
});

/** The fake clock gives a nested setImmediate a millisecond. */
async function sendInputs(runQuery, inputs) {
  inputs.forEach(input => runQuery(input));
  await vi.advanceTimersByTimeAsync(1);
}

it('starts a statement at once when none is running', async () => {
  const { batches, runQuery } = createDoublingQuery(10);

  await sendInputs(runQuery, [1]);

  expect(batches).toEqual([[1]]);
});

it('collects inputs until they are a third of those that are running', async () => {
  const { batches, runQuery } = createDoublingQuery(10);
  await sendInputs(runQuery, LARGE_BATCH);

  await sendInputs(runQuery, [7]);
  await sendInputs(runQuery, [8]);

  expect(batches).toEqual([LARGE_BATCH, [7, 8]]);
});

it('starts a small batch when the running one ends', async () => {
  const { batches, runQuery } = createDoublingQuery(10);
  await sendInputs(runQuery, LARGE_BATCH);
  await sendInputs(runQuery, [7]);

  await vi.advanceTimersByTimeAsync(12);

  expect(batches).toEqual([LARGE_BATCH, [7]]);
});

it('waits at most MAX_BATCH_WAIT_MS for a slow statement', async () => {
  const { batches, runQuery } = createDoublingQuery(60_000);
  await sendInputs(runQuery, LARGE_BATCH);
  await sendInputs(runQuery, [7]);

  await vi.advanceTimersByTimeAsync(MAX_BATCH_WAIT_MS + 2);

  expect(batches).toEqual([LARGE_BATCH, [7]]);
});
