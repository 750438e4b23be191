import { z } from 'zod';

/** Neither limit applies to postcode files. */
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const importKindSchema = z.enum(['products', 'offers', 'stores', 'postcodes']);
export type ImportKind = z.infer<typeof importKindSchema>;
export type SpreadsheetKind = Exclude<ImportKind, 'postcodes'>;

const importErrorSchema = z.object({
  /** As a spreadsheet numbers it, from 1. Absent for an error of the whole file. */
  row: z.int().optional(),
  column: z.string().optional(),
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const importRowSchema = z.object({
  row: z.int(),
  status: z.enum(['new', 'changed', 'unchanged']),
  /** The record as the import leaves it. */
  values: z.record(z.string(), z.unknown()),
  /** For a changed row, the stored value of each field that changes. */
  previousValues: z.record(z.string(), z.unknown()).optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(importRowSchema),
  /** With any error, nothing is imported. */
  errors: z.array(importErrorSchema),
  /** Headings that name no known column. */
  ignoredColumns: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
