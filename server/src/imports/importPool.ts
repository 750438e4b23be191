import path from 'node:path';

import { errorResponseSchema } from '@punnet/domain/api';
import { MINUTE_MS } from '@punnet/domain/calendar';
import { Tinypool } from 'tinypool';
import { z } from 'zod';

import type { ServerContext } from '../platform/context';
import { HttpError } from '../platform/http/httpError';
import type * as worker from './importWorker';

type Tasks = typeof worker;

export interface ImportPool {
  runTask: <Name extends keyof Tasks>(
    name: Name,
    input: Omit<Parameters<Tasks[Name]>[0], keyof worker.TaskContext>,
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close: () => Promise<void>;
}

/** The worker lies beside this module, as TypeScript in src/ and as JavaScript in dist/. */
const WORKER_EXTENSION = path.extname(import.meta.url);

/** An HttpError arrives from the child process as a plain object. */
const serializedHttpErrorSchema = errorResponseSchema.extend({ statusCode: z.int() });

function restoreError(error: unknown): Error {
  const { data } = serializedHttpErrorSchema.safeParse(error);
  return data
    ? new HttpError(data.statusCode, data.code, data.message, data.field)
    : Object.assign(new Error('The import worker failed'), error);
}

/**
 * Reading or writing a large spreadsheet takes seconds of CPU time, which would stall the tills. So
 * tasks run one at a time in a child process, which starts on demand and exits when idle.
 */
export function createImportPool({ settings, clock, logger }: ServerContext): ImportPool {
  const pool = new Tinypool({
    filename: new URL(`importWorker${WORKER_EXTENSION}`, import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: WORKER_EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * MINUTE_MS,
  });
  // Without a listener, the death of an idle worker would end the server.
  pool.on('error', (error: unknown) => logger.error({ err: error }, 'import worker failed'));

  const runTask: ImportPool['runTask'] = (name, input) =>
    pool.run({ ...input, settings, now: clock.now() }, { name }).catch((error: unknown) => {
      throw restoreError(error);
    });

  return { runTask, close: () => pool.destroy() };
}
