import { z } from 'zod';

import { defineRoute } from '../api';
import {
  type ImportKind,
  importKindSchema,
  importPreviewSchema,
  MAX_IMPORT_MEGABYTES,
} from '../imports';
import { MEGABYTE } from './media';
import { fileSchema } from './resource';

const MAX_POSTCODE_MEGABYTES = 100;

export function getImportLimitBytes(kind: ImportKind): number {
  return (kind === 'postcodes' ? MAX_POSTCODE_MEGABYTES : MAX_IMPORT_MEGABYTES) * MEGABYTE;
}

/** The counts cover the whole file, while `rows` and `errors` hold only the first ones. */
const importReportSchema = importPreviewSchema.extend({
  newCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  errorCount: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const upload = {
  method: 'POST',
  access: 'editor',
  params: z.object({ kind: importKindSchema }),
  body: fileSchema,
  bodyLimitBytes: getImportLimitBytes('postcodes'),
  response: importReportSchema,
} as const;

export const officeImportRoutes = {
  preview: defineRoute({
    ...upload,
    path: '/office/api/imports/:kind/preview',
    summary: 'Report what importing a file would change',
  }),
  apply: defineRoute({
    ...upload,
    path: '/office/api/imports/:kind',
    summary: 'Import a file. If the report has errors, nothing has changed',
  }),
  getTemplate: defineRoute({
    method: 'GET',
    path: '/office/api/imports/:kind/template',
    access: 'editor',
    summary: 'Download the current records as a workbook to edit and import',
    params: z.object({ kind: importKindSchema.exclude(['postcodes']) }),
    response: fileSchema,
    responseType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  }),
};
