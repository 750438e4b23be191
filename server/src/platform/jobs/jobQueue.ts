import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { connectDatabase, type Database } from '../database/connection';
import { JOB_EXPIRY_SECONDS, startPollingWorker, type Worker } from './worker';

// The delay doubles from one second, so the last retry comes after about a day and a half.
const RETRY_POLICY = {
  retryLimit: 17,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: JOB_EXPIRY_SECONDS,
};

export interface JobQueue {
  /** Queues one job per id in `transaction`, so that the jobs exist only if it commits. */
  enqueue: (transaction: Database, job: { name: string }, ids: readonly string[]) => Promise<void>;
  startWorker: (name: string, run: (id: string) => Promise<void>) => Promise<void>;
  /** The jobs that are queued or waiting for a retry, by name. */
  countWaitingJobs: () => Promise<Map<string, number>>;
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

  // Under a lock, since pg-boss deadlocks when two starting processes create queues at once.
  async function createQueue(name: string): Promise<void> {
    const lockDb = await connectDatabase(databaseUrl, 1);
    try {
      await lockDb.transaction().execute(async transaction => {
        await sql`select pg_advisory_xact_lock(hashtext('create-job-queue'))`.execute(transaction);
        await boss.createQueue(name, { name, ...RETRY_POLICY });
      });
    } finally {
      await lockDb.destroy();
    }
  }

  const workersByName = new Map<string, Worker>();

  const startWorker: JobQueue['startWorker'] = async (name, run) => {
    if (!(await boss.getQueue(name))) {
      await createQueue(name);
    }
    workersByName.set(name, startPollingWorker({ boss, logger, name, run }));
  };

  async function countWaitingJobs(): Promise<Map<string, number>> {
    const countsByName = new Map<string, number>();
    for (const name of workersByName.keys()) {
      countsByName.set(name, await boss.getQueueSize(name));
    }
    return countsByName;
  }

  async function stop(): Promise<void> {
    await Promise.all([...workersByName.values()].map(worker => worker.stop()));
    await boss.stop();
  }

  return { enqueue, startWorker, countWaitingJobs, stop };
}
