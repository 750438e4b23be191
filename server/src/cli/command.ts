import type { Database } from '../platform/database/connection';
import { OperatorError } from '../platform/operatorError';
import type { DataSettings } from '../platform/settings';

export interface DatabaseContext {
  db: Database;
  settings: DataSettings;
}

export interface AdminCommand {
  name: string;
  usage: string;
  /** `withDatabase` connects and migrates, so a command that needs no database skips it. */
  run: (
    args: string[],
    withDatabase: (run: (context: DatabaseContext) => Promise<void>) => Promise<void>,
  ) => Promise<void>;
}

export function createUsageError({ name, usage }: AdminCommand): OperatorError {
  return new OperatorError(`Usage: npm run -s admin -- ${name} ${usage}`);
}
