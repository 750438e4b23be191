import { randomUUID } from 'node:crypto';

import { sortHours } from '@punnet/domain/imports';
import { storeInputSchema } from '@punnet/domain/stores';

import { selectStores } from '../stores/stores';
import { saveStores } from '../stores/storeWrites';
import { getTableLayout } from './columns';
import { readTable } from './files/table';
import { compareRow, type Importer, listRecordsToSave } from './importer';
import { findDuplicateCodes, parseRows } from './parseRows';
import { createStoreContext, storeColumns } from './storeColumns';

export const storeImporter: Importer = {
  tableNames: ['store'],
  async createPlan(db, bytes, chain) {
    const table = await readTable(bytes, getTableLayout(storeColumns));
    const existingStores = await selectStores(db);
    const storesByCode = new Map(
      existingStores.map(store => [store.code, { ...store, hours: sortHours(store.hours) }]),
    );
    const defaultFields = { timeZone: chain.timeZone, hours: [], exceptions: [], notices: [] };

    const parsed = parseRows(table.rows, {
      columns: storeColumns,
      context: createStoreContext(existingStores),
      schema: storeInputSchema,
      completeFields: fields => ({
        ...(storesByCode.get(fields.code ?? '') ?? defaultFields),
        ...fields,
      }),
    });
    const rows = parsed.rows.map(({ rowNumber, input }) => {
      const existingStore = storesByCode.get(input.code);
      return {
        preview: compareRow(rowNumber, input, existingStore),
        record: { ...input, id: existingStore?.id ?? randomUUID() },
      };
    });

    return {
      rows: rows.map(({ preview }) => preview),
      errors: [...parsed.errors, ...findDuplicateCodes(parsed.rows)],
      ignoredColumns: table.ignoredColumns,
      save: () => saveStores(db, listRecordsToSave(rows)),
    };
  },
};
