import { setTimeout as sleep } from 'node:timers/promises';

import chunk from 'lodash/chunk.js';
import noop from 'lodash/noop.js';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';

const BATCH_SIZE = 25;
/** Leaves most of the connection pool, and of the event loop, to requests. */
export const MAX_CONCURRENT_JOBS = 5;
const POLLING_INTERVAL_MS = 500;

/** A job that is not completed this long after its fetch is retried. */
export const JOB_EXPIRY_SECONDS = 45;
/** A job that started later could expire while it runs, and so run twice. */
export const MAX_START_DELAY_MS = 20_000;

interface WorkerOptions {
  boss: PgBoss;
  logger: Logger;
  name: string;
  run: (id: string) => Promise<void>;
}

export interface Worker {
  /** Resolves once the batch in progress has finished. */
  stop: () => Promise<void>;
}

/**
 * Replaces `boss.work`, which does not await the statement that completes a batch. A database
 * outage at that moment would be an unhandled rejection, and end the process.
 */
export function startPollingWorker({ boss, logger, name, run }: WorkerOptions): Worker {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runJobs(jobs: PgBoss.Job<{ id: string }>[]): Promise<void> {
    const completedJobIds: string[] = [];
    const failedJobIds: string[] = [];

    async function runJob(job: PgBoss.Job<{ id: string }>): Promise<void> {
      try {
        await run(job.data.id);
        completedJobIds.push(job.id);
      } catch (error) {
        logger.warn({ err: error, job: name }, 'job failed');
        failedJobIds.push(job.id);
      }
    }

    await Promise.all(jobs.map(runJob));
    if (completedJobIds.length > 0) {
      await boss.complete(name, completedJobIds);
    }
    if (failedJobIds.length > 0) {
      await boss.fail(name, failedJobIds);
    }
  }

  /** Resolves to the number of jobs fetched. */
  async function runBatch(): Promise<number> {
    const jobs = await boss.fetch<{ id: string }>(name, { batchSize: BATCH_SIZE });
    const startDeadline = Date.now() + MAX_START_DELAY_MS;
    for (const concurrentJobs of chunk(jobs, MAX_CONCURRENT_JOBS)) {
      if (Date.now() > startDeadline) {
        // Failing a job returns it to the queue.
        await boss.fail(
          name,
          concurrentJobs.map(job => job.id),
        );
      } else {
        await runJobs(concurrentJobs);
      }
    }
    return jobs.length;
  }

  async function pollQueue(): Promise<void> {
    while (!signal.aborted) {
      const jobCount = await runBatch().catch((error: unknown) => {
        // The batch's jobs expire, and are then retried.
        logger.error({ err: error, job: name }, 'job queue error');
        return 0;
      });
      if (jobCount < BATCH_SIZE) {
        await sleep(POLLING_INTERVAL_MS, undefined, { signal }).catch(noop);
      }
    }
  }

  const polling = pollQueue();

  function stop(): Promise<void> {
    stopController.abort();
    return polling;
  }

  return { stop };
}
