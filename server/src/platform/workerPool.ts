import path from 'node:path';

import { errorResponseSchema } from '@punnet/domain/api';
import { MINUTE_MS } from '@punnet/domain/calendar';
import type { Logger } from 'pino';
import { Tinypool } from 'tinypool';
import { z } from 'zod';

import { HttpError } from './http/httpError';

/** The exports of a worker module. */
type WorkerTasks = Record<string, (input: never) => Promise<unknown>>;

export interface WorkerPool<Tasks extends WorkerTasks> {
  runTask: <Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close: () => Promise<void>;
}

/** A worker module is TypeScript in src/ and JavaScript in dist/. */
const WORKER_EXTENSION = path.extname(import.meta.url);

/** An HttpError arrives from the child process as a plain object. */
const serializedHttpErrorSchema = errorResponseSchema.extend({ statusCode: z.int() });

function restoreError(error: unknown): Error {
  const { data } = serializedHttpErrorSchema.safeParse(error);
  return data
    ? new HttpError(data.statusCode, data.code, data.message, data.field)
    : Object.assign(new Error('The worker process failed'), error);
}

/**
 * For CPU-bound work, which would stall the tills. Tasks run one at a time in a child process, which
 * starts on demand and exits when idle. `moduleUrl` has no extension, and names one of the entry
 * points in build.ts.
 */
export function createWorkerPool<Tasks extends WorkerTasks>(
  moduleUrl: URL,
  logger: Logger,
): WorkerPool<Tasks> {
  const pool = new Tinypool({
    filename: moduleUrl.href + WORKER_EXTENSION,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: WORKER_EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30 * MINUTE_MS,
  });
  // Without a listener, the death of an idle worker would end the server.
  pool.on('error', (error: unknown) => logger.error({ err: error }, 'worker process failed'));

  const runTask: WorkerPool<Tasks>['runTask'] = (name, input) =>
    pool.run(input, { name }).catch((error: unknown) => {
      throw restoreError(error);
    });

  return { runTask, close: () => pool.destroy() };
}
