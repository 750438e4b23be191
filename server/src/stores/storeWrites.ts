import type { Store } from '@punnet/domain/stores';

import { buildUpsertAssignments, splitIntoBatches } from '../platform/database/batches';
import { type Database, isConstraintViolation } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';

/** Creates or updates each store by its id. */
export async function saveStores(transaction: Database, stores: Store[]): Promise<void> {
  const rows = stores.map(store => ({
    ...store,
    hours: JSON.stringify(store.hours),
    exceptions: JSON.stringify(store.exceptions),
  }));
  try {
    for (const batch of splitIntoBatches(rows)) {
      await transaction
        .insertInto('store')
        .values(batch)
        .onConflict(conflict => conflict.column('id').doUpdateSet(buildUpsertAssignments(batch)))
        .execute();
    }
  } catch (error) {
    if (isConstraintViolation(error, 'store_code_key')) {
      throw new HttpError(409, 'code_taken', 'Another store has this code.', 'code');
    }
    throw error;
  }
}
