import { constants, getPriority, setPriority } from 'node:os';

import type { ImportKind, ImportPreview, SpreadsheetKind } from '@punnet/domain/imports';
import type { ImportReport } from '@punnet/domain/office';
import countBy from 'lodash/countBy.js';

import { recordChange } from '../office/changeLog';
import { connectDatabase, type Database } from '../platform/database/connection';
import type { Settings } from '../platform/settings';
import { applyImport, type ImportRequest, previewImport } from './imports';
import { createImportTemplate } from './templates';

// Runs in a child process of `createWorkerPool`. Each export is a task.

// On a busy machine, the tills' requests get the CPU first.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const MAX_REPORTED_ROW_COUNT = 500;

export interface TaskContext {
  settings: Settings;
  now: Date;
}

interface FileTask extends TaskContext {
  kind: ImportKind;
  bytes: Uint8Array;
}

async function withDatabase<Result>(
  { databaseUrl, statementTimeoutMs }: Settings,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await connectDatabase(databaseUrl, 1, statementTimeoutMs);
  return run(db).finally(() => db.destroy());
}

function createRequest({ kind, bytes, settings }: FileTask): ImportRequest {
  return { kind, bytes: Buffer.from(bytes), chain: settings.chain };
}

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

export function previewFile(task: FileTask): Promise<ImportReport> {
  return withDatabase(task.settings, async db =>
    createReport(await previewImport(db, createRequest(task))),
  );
}

/** Imports the file and logs the change, in one transaction. */
export function applyFile(task: FileTask & { staffEmail: string }): Promise<ImportReport> {
  const origin = { staffEmail: task.staffEmail, resource: 'imports', createdAt: task.now };
  return withDatabase(task.settings, db =>
    db.transaction().execute(async transaction => {
      const report = createReport(await applyImport(transaction, createRequest(task)));
      if (report.errorCount === 0 && report.rows.length > 0) {
        const summary = `Imported ${task.kind}: ${report.newCount} new, ${report.changedCount} changed`;
        await recordChange(transaction, { summary }, origin);
      }
      return report;
    }),
  );
}

export function createTemplate(task: TaskContext & { kind: SpreadsheetKind }): Promise<Uint8Array> {
  const { settings, now, kind } = task;
  const clock = { now: () => now };
  return withDatabase(settings, db => createImportTemplate({ db, settings, clock }, kind));
}
