import type { ChainSettings } from '@punnet/domain/chain';
import type { ImportPreview, ImportRow } from '@punnet/domain/imports';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';

export interface ImportPlan extends ImportPreview {
  /** Writes the new and changed rows. Call it only for a plan without errors. */
  save: () => Promise<void>;
}

export interface Importer {
  /** The tables whose rows `save` writes or locks, in locking order. */
  tableNames: (keyof DB)[];
  /** Reads the file and compares it with the database. Throws FileError. */
  createPlan: (db: Database, bytes: Buffer, chain: ChainSettings) => Promise<ImportPlan>;
}

/** A row of the file, as the preview shows it and as the database receives it. */
export interface PlannedRow<Entity> {
  preview: ImportRow;
  record: Entity;
}

export function compareRow(
  rowNumber: number,
  values: ImportRow['values'],
  storedValues: ImportRow['values'] | undefined,
): ImportRow {
  if (!storedValues) {
    return { row: rowNumber, status: 'new', values };
  }
  const changedFields = Object.keys(values).filter(
    field => !isEqual(values[field], storedValues[field]),
  );
  if (changedFields.length === 0) {
    return { row: rowNumber, status: 'unchanged', values };
  }
  const previousValues = pick(storedValues, changedFields);
  return { row: rowNumber, status: 'changed', values, previousValues };
}

export function listRecordsToSave<Entity>(rows: PlannedRow<Entity>[]): Entity[] {
  return rows.filter(({ preview }) => preview.status !== 'unchanged').map(({ record }) => record);
}
