import { officeTillKeyRoutes } from '@punnet/domain/office';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { createNotFoundError } from '../platform/http/httpError';
import { createTillKey, describeNewTillKey } from './tillKeys';

export function registerTillKeyStaffRoutes(office: OfficeRouter): void {
  office.handleRead(officeTillKeyRoutes.list, async ({ query }) => {
    const rows = await office.context.db
      .selectFrom('tillKey')
      .innerJoin('store', 'store.id', 'tillKey.storeId')
      .select(['tillKey.id', 'keySuffix', 'createdAt', 'store.name as storeName'])
      .execute();
    const keys = rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return createListPage(keys, query, key => `${key.storeName} ${key.keySuffix}`);
  });

  office.handleWrite(officeTillKeyRoutes.create, async (transaction, { body }) => {
    const store = await transaction
      .selectFrom('store')
      .select('name')
      .where('id', '=', body.storeId)
      .executeTakeFirst();
    if (!store) {
      throw createNotFoundError('store');
    }
    const key = await createTillKey(transaction, body.storeId, office.context.clock.now());
    const summary = describeNewTillKey(key, store.name);
    return { response: { key }, change: { summary } };
  });

  office.handleWrite(officeTillKeyRoutes.revoke, async (transaction, { params }) => {
    const revoked = await transaction
      .deleteFrom('tillKey')
      .using('store')
      .whereRef('store.id', '=', 'tillKey.storeId')
      .where('tillKey.id', '=', params.id)
      .returning(['keySuffix', 'store.name'])
      .executeTakeFirst();
    if (!revoked) {
      throw createNotFoundError('till key');
    }
    const summary = `Revoked the till key ending ${revoked.keySuffix} for ${revoked.name}`;
    return { response: {}, change: { summary, recordId: params.id } };
  });
}
