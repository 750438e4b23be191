import { officeStoreRoutes } from '@punnet/domain/office';

import { clearFavouriteStore } from '../members/members';
import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import { deleteStore } from './deleteStore';
import { selectStores } from './stores';
import { saveStores } from './storeWrites';

export function registerStoreStaffRoutes(office: OfficeRouter): void {
  serveResource(office, officeStoreRoutes, {
    noun: 'store',
    getLabel: store => store.name,
    list: async (db, query) =>
      createListPage(await selectStores(db), query, store =>
        [store.code, store.name, store.postcode, store.city].join(' '),
      ),
    find: (db, id) => db.selectFrom('store').selectAll().where('id', '=', id).executeTakeFirst(),
    async save(transaction, store) {
      await saveStores(transaction, [store]);
      if (store.isArchived) {
        await clearFavouriteStore(transaction, store.id);
      }
    },
    delete: deleteStore,
  });
}
