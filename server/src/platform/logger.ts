import { type DestinationStream, type Logger, pino } from 'pino';

import { getErrorCode } from './operatorError';

const FLUSH_INTERVAL_MS = 100;

// Other properties are left out because PostgreSQL errors quote row values in `detail`.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: () => undefined } }, destination);
}

/** Standard output, buffered so that a request costs no write of its own. pino flushes it at exit. */
export function createBufferedOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: FLUSH_INTERVAL_MS });
}
