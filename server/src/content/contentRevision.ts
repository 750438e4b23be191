import type { ServerContext } from '../platform/context';

/** Caches a value derived from products and recipes, until any process changes one of them. */
export async function getOrLoadContent<Value>(
  { db, contentCache }: ServerContext,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  // Read before `load` runs, so that a value is never older than its revision.
  const row = await db.selectFrom('contentRevision').select('transactionId').executeTakeFirst();
  return contentCache.getOrLoadRevision(key, row?.transactionId ?? '', load);
}
