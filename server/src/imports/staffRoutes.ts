import { officeImportRoutes } from '@punnet/domain/office';

import type { OfficeRouter } from '../office/officeRouter';
import { createWorkerPool } from '../platform/workerPool';
import type * as importWorker from './importWorker';

const WORKER_URL = new URL('importWorker', import.meta.url);

export function registerImportStaffRoutes(office: OfficeRouter): void {
  const { settings, clock, logger, contentCache } = office.context;
  const pool = createWorkerPool<typeof importWorker>(WORKER_URL, logger);
  office.http.addHook('onClose', pool.close);

  office.handleRead(officeImportRoutes.preview, ({ params: { kind }, body }) =>
    pool.runTask('previewFile', { settings, now: clock.now(), kind, bytes: body }),
  );

  // Not handleWrite: the worker holds the transaction, and so logs the change itself.
  office.handleRead(officeImportRoutes.apply, async ({ params: { kind }, body, caller }) => {
    const task = { settings, now: clock.now(), kind, bytes: body, staffEmail: caller.email };
    const report = await pool.runTask('applyFile', task);
    contentCache.clear();
    return report;
  });

  office.handleRead(officeImportRoutes.getTemplate, ({ params: { kind }, reply }) => {
    void reply.header('content-disposition', `attachment; filename="${kind}.xlsx"`);
    return pool.runTask('createTemplate', { settings, now: clock.now(), kind });
  });
}
