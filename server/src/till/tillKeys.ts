import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { TillCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { generateToken, hashToken, hashTokenAsHex } from '../platform/secrets';

function getKeySuffix(key: string): string {
  return key.slice(-4);
}

export function describeNewTillKey(key: string, storeName: string): string {
  return `Created the till key ending ${getKeySuffix(key)} for ${storeName}`;
}

/** Returns the new key, of which only the hash and the suffix are stored. */
export async function createTillKey(db: Database, storeId: string, now: Date): Promise<string> {
  const key = `till_${generateToken()}`;
  await db
    .insertInto('tillKey')
    .values({ keyHash: hashToken(key), keySuffix: getKeySuffix(key), storeId, createdAt: now })
    .execute();
  return key;
}

async function getTill(db: Database, keyHash: Buffer): Promise<TillCaller> {
  const till = await db
    .selectFrom('tillKey')
    .select('storeId')
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  if (!till) {
    throw new HttpError(401, 'unauthorized', 'This till key is not valid.');
  }
  return till;
}

/** Cached like editors' content, so that posting a receipt takes a single query. */
export function authenticateTill(
  { db, contentCache }: ServerContext,
  key: string,
): Promise<TillCaller> {
  return contentCache.getOrLoad(`till:${hashTokenAsHex(key)}`, () => getTill(db, hashToken(key)));
}
