import { addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import { buildBatchArray, createBatchedQuery } from '../platform/database/batchedQuery';
import type { Database } from '../platform/database/connection';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { generateToken, hashToken, hashTokenAsHex } from '../platform/secrets';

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
  tokenHash: string;
  isRenewalDue: boolean;
}

async function findLiveSessions(
  db: Database,
  tokens: readonly string[],
  now: Date,
): Promise<(SessionRow | undefined)[]> {
  const tokenHashes = tokens.map(hashTokenAsHex);
  const renewalCutoff = addMilliseconds(now, SESSION_LIFETIME_MS - SESSION_RENEWAL_INTERVAL_MS);
  const { rows } = await sql<SessionRow>`
    select hex_hash as token_hash, session.expires_at < ${renewalCutoff} as is_renewal_due,
      session.member_id, member.participant_id, member.favourite_store_id, member.postcode,
      card.id as card_id, card.number as card_number, card.status as card_status
    from unnest(${buildBatchArray(tokenHashes, 'text')}) as hex_hash
    join session on session.token_hash = decode(hex_hash, 'hex')
    join member on member.id = session.member_id
    join card on card.member_id = session.member_id
    where session.expires_at > ${now} and member.deletion_requested_at is null
  `.execute(db);
  return tokenHashes.map(tokenHash => rows.find(row => row.tokenHash === tokenHash));
}

/** Reads the database for every request, so a revoked session or a blocked card applies at once. */
export function createMemberAuthenticator({
  db,
  clock,
}: ServerContext): (token: string) => Promise<MemberCaller> {
  const findLiveSession = createBatchedQuery((tokens: readonly string[]) =>
    findLiveSessions(db, tokens, clock.now()),
  );

  return async token => {
    const session = await findLiveSession(token);
    if (!session) {
      throw new HttpError(401, 'unauthorized', 'Please sign in again.');
    }
    if (session.isRenewalDue) {
      await db
        .updateTable('session')
        .set({ expiresAt: addMilliseconds(clock.now(), SESSION_LIFETIME_MS) })
        .where('tokenHash', '=', hashToken(token))
        .execute();
    }
    return session;
  };
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('session').where('tokenHash', '=', hashToken(token)).execute();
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
