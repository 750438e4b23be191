import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';

/** Changes whenever any process changes a product, a recipe or an offer. */
export async function readContentRevision(db: Database): Promise<string> {
  const row = await db.selectFrom('contentRevision').select('transactionId').executeTakeFirst();
  return row?.transactionId ?? '';
}

/** Caches a value derived from products and recipes, until any process changes one of them. */
export async function getOrLoadContent<Value>(
  { db, contentCache }: ServerContext,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  // Read before `load` runs, so that a value is never older than its revision.
  return contentCache.getOrLoadRevision(key, await readContentRevision(db), load);
}
