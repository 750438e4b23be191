import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  type ImportError,
  importKindSchema,
  type ImportPreview,
  type ImportRow,
} from '@punnet/domain/imports';
import compact from 'lodash/compact.js';
import countBy from 'lodash/countBy.js';

import { applyImport, type ImportRequest, previewImport } from '../imports/imports';
import type { Database } from '../platform/database/connection';
import { getErrorCode, OperatorError } from '../platform/operatorError';
import { type AdminCommand, createUsageError } from './command';
import { recordCommandChange } from './commandChange';

const DRY_RUN_FLAG = '--dry-run';
const MAX_PRINTED_ERROR_COUNT = 100;

async function readImportFile(filePath: string): Promise<Buffer> {
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  try {
    return await readFile(absolutePath);
  } catch (error) {
    throw new OperatorError(`Cannot read ${absolutePath} (${getErrorCode(error)}).`);
  }
}

function formatError({ row, column, message }: ImportError): string {
  const location = compact([row && `Row ${row}`, column && `column ${column}`]).join(', ');
  return location ? `${location}: ${message}` : message;
}

function formatErrors(errors: ImportError[]): string {
  const lines = errors.slice(0, MAX_PRINTED_ERROR_COUNT).map(formatError);
  if (errors.length > lines.length) {
    lines.push(`And ${errors.length - lines.length} more.`);
  }
  return [...lines, 'Nothing was changed.'].join('\n');
}

function formatStatusCounts(rows: ImportRow[]): string {
  const counts = countBy(rows, 'status');
  return `${counts.new ?? 0} new, ${counts.changed ?? 0} changed, ${counts.unchanged ?? 0} unchanged`;
}

/** A dry run's standard output holds only its rows, so that it can be piped. */
function printResult({ rows, errors, ignoredColumns }: ImportPreview, isDryRun: boolean): void {
  if (ignoredColumns.length > 0) {
    console.error(`Ignored columns: ${ignoredColumns.join(', ')}.`);
  }
  if (errors.length > 0) {
    throw new OperatorError(formatErrors(errors));
  }
  if (!isDryRun) {
    console.log(`Imported: ${formatStatusCounts(rows)}.`);
    return;
  }
  for (const { row, status, values, previousValues } of rows) {
    console.log(JSON.stringify({ row, status, ...values, previousValues }));
  }
  console.error(`Dry run: ${formatStatusCounts(rows)}. Nothing was changed.`);
}

function applyAndLogImport(db: Database, request: ImportRequest): Promise<ImportPreview> {
  return db.transaction().execute(async transaction => {
    const preview = await applyImport(transaction, request);
    if (preview.errors.length === 0 && preview.rows.some(row => row.status !== 'unchanged')) {
      const summary = `Imported ${request.kind}: ${formatStatusCounts(preview.rows)}`;
      await recordCommandChange(transaction, 'imports', { summary });
    }
    return preview;
  });
}

export const importCommand: AdminCommand = {
  name: 'import',
  usage: `<${importKindSchema.options.join('|')}> <file> [${DRY_RUN_FLAG}]`,
  async run(args, withDatabase) {
    const isDryRun = args.includes(DRY_RUN_FLAG);
    const [kindName, filePath, ...extraArgs] = args.filter(arg => arg !== DRY_RUN_FLAG);
    const kind = importKindSchema.safeParse(kindName).data;
    if (!kind || !filePath || extraArgs.length > 0) {
      throw createUsageError(importCommand);
    }
    const bytes = await readImportFile(filePath);

    await withDatabase(async ({ db, settings }) => {
      const request = { kind, bytes, chain: settings.chain };
      const preview = isDryRun
        ? await previewImport(db, request)
        : await applyAndLogImport(db, request);
      printResult(preview, isDryRun);
    });
  },
};
