import type { ImportPreview } from '@punnet/domain/imports';
import { type ImportReport, officeImportRoutes } from '@punnet/domain/office';
import countBy from 'lodash/countBy.js';

import type { OfficeRouter } from '../office/officeRouter';
import { applyImport, previewImport } from './imports';
import { createImportTemplate } from './templates';

const MAX_REPORTED_ROW_COUNT = 500;

function createReport({ rows, errors, ignoredColumns }: ImportPreview): ImportReport {
  const countsByStatus = countBy(rows, 'status');
  return {
    rows: rows.filter(row => row.status !== 'unchanged').slice(0, MAX_REPORTED_ROW_COUNT),
    errors: errors.slice(0, MAX_REPORTED_ROW_COUNT),
    ignoredColumns,
    newCount: countsByStatus.new ?? 0,
    changedCount: countsByStatus.changed ?? 0,
    unchangedCount: countsByStatus.unchanged ?? 0,
    errorCount: errors.length,
  };
}

export function registerImportStaffRoutes(office: OfficeRouter): void {
  const { db, settings } = office.context;
  const { chain } = settings;

  office.handleRead(officeImportRoutes.preview, async ({ params: { kind }, body }) =>
    createReport(await previewImport(db, { kind, bytes: Buffer.from(body), chain })),
  );

  office.handleWrite(officeImportRoutes.apply, async (transaction, { params: { kind }, body }) => {
    const preview = await applyImport(transaction, { kind, bytes: Buffer.from(body), chain });
    const report = createReport(preview);
    const hasWritten = report.errorCount === 0 && report.rows.length > 0;
    const summary = `Imported ${kind}: ${report.newCount} new, ${report.changedCount} changed`;
    return { response: report, change: hasWritten ? { summary } : null };
  });

  office.handleRead(officeImportRoutes.getTemplate, ({ params: { kind }, reply }) => {
    void reply.header('content-disposition', `attachment; filename="${kind}.xlsx"`);
    return createImportTemplate(office.context, kind);
  });
}
