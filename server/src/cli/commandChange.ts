import { type Change, recordChange } from '../office/changeLog';
import { systemClock } from '../platform/clock';
import type { Database } from '../platform/database/connection';

/** A command has no signed-in staff member, so the log shows this in place of an address. */
const COMMAND_AUTHOR = 'Admin command';

export function recordCommandChange(
  transaction: Database,
  resource: string,
  change: Change,
): Promise<void> {
  const origin = { staffEmail: COMMAND_AUTHOR, resource, createdAt: systemClock.now() };
  return recordChange(transaction, change, origin);
}
