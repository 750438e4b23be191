import { officeStaffRoutes } from '@punnet/domain/office';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import { deleteStaff, saveStaff } from './staffWrites';

export function registerStaffAccountRoutes(office: OfficeRouter): void {
  serveResource(office, officeStaffRoutes, {
    noun: 'staff account',
    getLabel: ({ email, role }) => `${email} (${role})`,
    async list(db, query) {
      const accounts = await db.selectFrom('staff').selectAll().execute();
      return createListPage(accounts, query, ({ email }) => email);
    },
    find: (db, id) => db.selectFrom('staff').selectAll().where('id', '=', id).executeTakeFirst(),
    save: saveStaff,
    delete: deleteStaff,
  });
}
