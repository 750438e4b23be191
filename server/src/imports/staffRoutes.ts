import { officeImportRoutes } from '@punnet/domain/office';

import type { OfficeRouter } from '../office/officeRouter';
import { createImportPool } from './importPool';

export function registerImportStaffRoutes(office: OfficeRouter): void {
  const pool = createImportPool(office.context);
  office.http.addHook('onClose', pool.close);

  office.handleRead(officeImportRoutes.preview, ({ params: { kind }, body }) =>
    pool.runTask('previewFile', { kind, bytes: body }),
  );

  // Not handleWrite: the worker holds the transaction, and so logs the change itself.
  office.handleRead(officeImportRoutes.apply, async ({ params: { kind }, body, caller }) => {
    const report = await pool.runTask('applyFile', { kind, bytes: body, staffEmail: caller.email });
    office.context.contentCache.clear();
    return report;
  });

  office.handleRead(officeImportRoutes.getTemplate, ({ params: { kind }, reply }) => {
    void reply.header('content-disposition', `attachment; filename="${kind}.xlsx"`);
    return pool.runTask('createTemplate', { kind });
  });
}
