import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { afterEach, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../../test/testServer';
import { startJobQueue } from './jobQueue';
import { MAX_CONCURRENT_JOBS, MAX_START_DELAY_MS } from './worker';

const JOB = { name: 'slow-job' };

const server = await setUpTestServer();

afterEach(() => void vi.useRealTimers());

it('completes the jobs of a slow batch that ran, and returns the rest to the queue', async () => {
  const queue = await startJobQueue(server.context.settings.databaseUrl, server.context.logger);
  const runSlowJob = vi.fn(async () => void vi.setSystemTime(Date.now() + MAX_START_DELAY_MS));
  await queue.startWorker(JOB.name, runSlowJob);

  await queue.enqueue(server.db, JOB, times(MAX_CONCURRENT_JOBS + 1, String));
  await vi.waitUntil(() => runSlowJob.mock.calls.length > 0, { timeout: 30_000 });
  await queue.stop();

  const { rows } = await sql`select state from pgboss.job where name = ${JOB.name}`.execute(
    server.db,
  );
  expect(countBy(rows, 'state')).toEqual({ completed: MAX_CONCURRENT_JOBS, retry: 1 });
});
