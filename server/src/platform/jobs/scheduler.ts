import { MINUTE_MS } from '@punnet/domain/calendar';

import type { ServerContext } from '../context';
import type { ScheduledTask } from '../feature';

export interface Scheduler {
  /** Runs every task once, after any run in progress. Rejects if a task fails. */
  runDueTasks: () => Promise<void>;
  /** Runs the tasks now and then each minute. */
  start: () => void;
  stop: () => Promise<void>;
}

export function createScheduler(context: ServerContext, tasks: ScheduledTask[]): Scheduler {
  let latestRun: Promise<unknown> = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function runEachTask(): Promise<void> {
    const errors: unknown[] = [];
    for (const task of tasks) {
      await task.run(context).catch((error: unknown) => {
        context.logger.error({ err: error, task: task.name }, 'scheduled task failed');
        errors.push(error);
      });
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `${errors.length} scheduled tasks failed`);
    }
  }

  function runDueTasks(): Promise<void> {
    const run = latestRun.then(runEachTask);
    latestRun = Promise.allSettled([run]);
    return run;
  }

  function start(): void {
    void runDueTasks();
    timer = setInterval(() => void runDueTasks(), MINUTE_MS);
  }

  async function stop(): Promise<void> {
    clearInterval(timer);
    await latestRun;
  }

  return { runDueTasks, start, stop };
}
