import type { OfficeStore } from '@punnet/domain/office';
import type { Store } from '@punnet/domain/stores';
import reject from 'lodash/reject.js';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';

/** Every store, archived ones included. */
export function selectStores(db: Database): Promise<OfficeStore[]> {
  return db.selectFrom('store').selectAll().orderBy('name').execute();
}

/** The stores that the app shows. */
export function listStores({ db, contentCache }: ServerContext): Promise<Store[]> {
  return contentCache.getOrLoad('stores', async () => reject(await selectStores(db), 'isArchived'));
}

export async function getStore(context: ServerContext, storeId: string): Promise<Store> {
  const store = (await listStores(context)).find(candidate => candidate.id === storeId);
  if (!store) {
    throw createNotFoundError('store');
  }
  return store;
}

export function createStore(
  db: Database,
  store: Omit<Store, 'id'> & { id?: string },
): Promise<Store> {
  return db
    .insertInto('store')
    .values({
      ...store,
      hours: JSON.stringify(store.hours),
      exceptions: JSON.stringify(store.exceptions),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
