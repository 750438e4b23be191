import type { Store } from '@punnet/domain/stores';
import { sql } from 'kysely';

import { type Database, isConstraintViolation } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { getErrorCode } from '../platform/operatorError';

const FOREIGN_KEY_VIOLATION = '23503';

/** Refuses a store that has sales or claimed prizes, or that an offer names. */
export async function deleteStore(transaction: Database, { id }: Store): Promise<void> {
  const offer = await transaction
    .selectFrom('offer')
    .select('title')
    .where(sql<boolean>`${id} = any(store_ids)`)
    .limit(1)
    .executeTakeFirst();
  if (offer) {
    const message = `The offer “${offer.title}” names this store, so it can’t be deleted.`;
    throw new HttpError(409, 'store_in_use', message);
  }

  try {
    await transaction.deleteFrom('store').where('id', '=', id).execute();
  } catch (error) {
    if (isConstraintViolation(error, 'draw_candidate_store_id_fkey')) {
      const message = 'A winner chose this store to collect a prize, so it can’t be deleted.';
      throw new HttpError(409, 'store_in_use', message);
    }
    if (getErrorCode(error) === FOREIGN_KEY_VIOLATION) {
      const message =
        'Members have shopped in this store, so it can’t be deleted. Archive it instead.';
      throw new HttpError(409, 'store_in_use', message);
    }
    throw error;
  }
}
