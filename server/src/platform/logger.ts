import { type DestinationStream, type Logger, pino } from 'pino';

import { getErrorCode } from './operatorError';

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
