import { hash } from 'node:crypto';

import { STALE_VERSION } from '@punnet/domain/office';
import { sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';

/** A hash of the content, so that a change made by an import counts too. */
export function getRecordVersion(record: object | null): string {
  return hash('sha256', JSON.stringify(record));
}

/** An advisory lock until `transaction` ends, because a record can span several tables. */
export async function lockRecord(transaction: Database, recordId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${recordId}))`.execute(transaction);
}

/** Without `expectedVersion`, the caller overwrites whatever is stored. */
export function assertRecordVersion(
  record: object | null,
  expectedVersion: string | undefined,
  noun: string,
): void {
  if (expectedVersion !== undefined && expectedVersion !== getRecordVersion(record)) {
    const message = `Someone else has changed this ${noun} since you opened it.`;
    throw new HttpError(409, STALE_VERSION, message);
  }
}
