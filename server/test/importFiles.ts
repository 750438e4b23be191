import type { ImportKind, ImportPreview } from '@punnet/domain/imports';

import { applyImport } from '../src/imports/imports';
import type { Server } from '../src/server';

export const OFFER_HEADER = 'code,title,price,regular_price,valid_from,valid_to,stores';

/** Imports a file, given as its bytes or its lines. */
export function importFile(
  { context }: Server,
  kind: ImportKind,
  content: Buffer | string[],
): Promise<ImportPreview> {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const request = { kind, bytes, chain: context.settings.chain };
  return context.db.transaction().execute(transaction => applyImport(transaction, request));
}
