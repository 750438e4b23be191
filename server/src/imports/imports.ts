import type { ChainSettings } from '@punnet/domain/chain';
import type { ImportKind, ImportPreview } from '@punnet/domain/imports';
import { sql, type Transaction } from 'kysely';
import sortBy from 'lodash/sortBy.js';

import type { Database } from '../platform/database/connection';
import type { DB } from '../platform/database/schema.generated';
import { FileError } from './files/fileError';
import type { Importer } from './importer';
import { offerImporter } from './offerImporter';
import { postcodeImporter } from './postcodeImporter';
import { productImporter } from './productImporter';
import { storeImporter } from './storeImporter';

export interface ImportRequest {
  kind: ImportKind;
  bytes: Buffer;
  chain: ChainSettings;
}

const importers: Record<ImportKind, Importer> = {
  products: productImporter,
  offers: offerImporter,
  stores: storeImporter,
  postcodes: postcodeImporter,
};

async function runImport(
  db: Database,
  { kind, bytes, chain }: ImportRequest,
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportPreview> {
  try {
    const { save, ...preview } = await importers[kind].createPlan(db, bytes, chain);
    if (!isDryRun && preview.errors.length === 0) {
      await save();
    }
    return { ...preview, errors: sortBy(preview.errors, 'row') };
  } catch (error) {
    if (error instanceof FileError) {
      return { rows: [], errors: [{ row: error.row, message: error.message }], ignoredColumns: [] };
    }
    throw error;
  }
}

/** What `applyImport` would do. Writes nothing. */
export function previewImport(db: Database, request: ImportRequest): Promise<ImportPreview> {
  return runImport(db, request, { isDryRun: true });
}

/** Writes every new and changed row, or nothing if the returned preview has errors. */
export async function applyImport(
  transaction: Transaction<DB>,
  request: ImportRequest,
): Promise<ImportPreview> {
  // Other writers wait until the transaction ends, so the plan cannot go stale. Readers do not.
  const tables = importers[request.kind].tableNames.map(name => sql.table(name));
  await sql`lock table ${sql.join(tables)} in share row exclusive mode`.execute(transaction);
  return runImport(transaction, request, { isDryRun: false });
}
