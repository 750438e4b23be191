import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';

const BATCH_SIZE = 25;

// The delay doubles from one second, so the last retry comes after about a day and a half.
const RETRY_POLICY = { retryLimit: 17, retryDelay: 1, retryBackoff: true, expireInSeconds: 45 };

export interface JobQueue {
  /** Queues one job per id in `transaction`, so that the jobs exist only if it commits. */
  enqueue: (transaction: Database, job: { name: string }, ids: readonly string[]) => Promise<void>;
  startWorker: (name: string, run: (id: string) => Promise<void>) => Promise<void>;
  stop: () => Promise<void>;
}

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 2,
    schedule: false,
    // A killed worker's jobs return to the queue at the first maintenance after they expire.
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', error => logger.error({ reason: error.message }, 'job queue error'));
  await boss.start();

  const enqueue: JobQueue['enqueue'] = async (transaction, { name }, ids) => {
    if (ids.length === 0) {
      return;
    }
    const db: PgBoss.Db = {
      executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
    };
    await boss.insert(
      ids.map(id => ({ name, data: { id } })),
      { db },
    );
  };

  const startWorker: JobQueue['startWorker'] = async (name, run) => {
    await boss.createQueue(name, { name, ...RETRY_POLICY });

    const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: 0.5 };
    const workerId = await boss.work<{ id: string }>(name, options, async jobs => {
      // Throwing would retry the whole batch, so each job fails on its own.
      const failedJobIds: string[] = [];
      await Promise.all(
        jobs.map(job =>
          run(job.data.id).catch((error: unknown) => {
            logger.warn({ err: error, job: name }, 'job failed');
            failedJobIds.push(job.id);
          }),
        ),
      );
      if (failedJobIds.length > 0) {
        await boss.fail(name, failedJobIds);
      }
      if (jobs.length === BATCH_SIZE) {
        boss.notifyWorker(workerId);
      }
    });
  };

  return { enqueue, startWorker, stop: () => boss.stop() };
}
