import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createBatchedQuery, MAX_BATCH_WAIT_MS } from './batchedQuery';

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

it('starts a statement at once when none is running', async () => {
  const { batches, runQuery } = createDoublingQuery(1);

  runQuery(1);
  await vi.advanceTimersByTimeAsync(0);

  expect(batches).toEqual([[1]]);
});

it('collects the inputs that arrive during two statements into the next one', async () => {
  const { batches, runQuery } = createDoublingQuery(5);

  for (const input of [1, 2, 3, 4]) {
    runQuery(input);
    await vi.advanceTimersByTimeAsync(1);
  }
  await vi.runAllTimersAsync();

  expect(batches).toEqual([[1], [2], [3, 4]]);
});

it('waits at most MAX_BATCH_WAIT_MS for slow statements', async () => {
  const { batches, runQuery } = createDoublingQuery(60_000);

  for (const input of [1, 2, 3]) {
    runQuery(input);
    await vi.advanceTimersByTimeAsync(MAX_BATCH_WAIT_MS);
  }

  expect(batches).toEqual([[1], [2], [3]]);
});
