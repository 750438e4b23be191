import { addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import { buildBatchArray, createBatchedQuery } from '../platform/database/batchedQuery';
import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { generateToken, hashToken } from '../platform/secrets';

const SESSION_LIFETIME_MS = 365 * DAY_MS;
/** A session in use is extended at most this often, so that requests rarely write. */
const SESSION_RENEWAL_INTERVAL_MS = 30 * DAY_MS;

/** Returns the session token, of which only the hash is stored. */
export async function createSession(db: Database, memberId: string, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await db
    .insertInto('session')
    .values({ tokenHash: hashToken(token), memberId, expiresAt })
    .execute();
  return token;
}

interface SessionRow extends MemberCaller {
  expiresAt: Date;
}

async function findSessions(
  db: Database,
  sessionHashes: readonly Buffer[],
): Promise<(SessionRow | undefined)[]> {
  const { rows } = await sql<SessionRow>`
    select session.token_hash as session_hash, session.member_id, session.expires_at,
      member.participant_id, member.favourite_store_id, member.postcode,
      card.id as card_id, card.number as card_number, card.status as card_status
    from session
    join member on member.id = session.member_id
    join card on card.member_id = session.member_id
    where session.token_hash = any(${buildBatchArray(sessionHashes, 'bytea')})
      and member.deletion_requested_at is null
  `.execute(db);
  return sessionHashes.map(sessionHash => rows.find(row => row.sessionHash.equals(sessionHash)));
}

/** Reads the database for every request, so a revoked session or a blocked card applies at once. */
export function createMemberAuthenticator({
  db,
  clock,
}: ServerContext): (token: string) => Promise<MemberCaller> {
  const findSession = createBatchedQuery((hashes: readonly Buffer[]) => findSessions(db, hashes));

  return async token => {
    const now = clock.now();
    const session = await findSession(hashToken(token));
    if (!session || session.expiresAt <= now) {
      throw new HttpError(401, 'unauthorized', 'Please sign in again.');
    }

    const renewedExpiry = addMilliseconds(now, SESSION_LIFETIME_MS);
    if (addMilliseconds(session.expiresAt, SESSION_RENEWAL_INTERVAL_MS) < renewedExpiry) {
      await db
        .updateTable('session')
        .set({ expiresAt: renewedExpiry })
        .where('tokenHash', '=', session.sessionHash)
        .execute();
    }
    return session;
  };
}

export async function deleteSession(db: Database, sessionHash: Buffer): Promise<void> {
  await db.deleteFrom('session').where('tokenHash', '=', sessionHash).execute();
}

export async function deleteMemberSessions(db: Database, memberId: string): Promise<void> {
  await db.deleteFrom('session').where('memberId', '=', memberId).execute();
}

export async function deleteExpiredSessions({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('session').where('expiresAt', '<=', clock.now()).execute();
}

export async function exportSessions({ db }: ServerContext, memberId: string): Promise<object> {
  const sessions = await db
    .selectFrom('session')
    .select('expiresAt')
    .where('memberId', '=', memberId)
    .execute();
  return { sessions };
}
