import { addMilliseconds, HOUR_MS } from '@punnet/domain/calendar';
import {
  CSRF_HEADER,
  hasStaffAccess,
  STAFF_SESSION_COOKIE,
  type StaffRole,
} from '@punnet/domain/office';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { StaffCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { generateToken, hashToken } from '../platform/secrets';

export const STAFF_SESSION_LIFETIME_MS = 12 * HOUR_MS;

/** Returns the session token, of which only the hash is stored. Throws 403 unless `email` is staff. */
export async function createStaffSession(db: Database, email: string, now: Date): Promise<string> {
  const staff = await db
    .selectFrom('staff')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!staff) {
    throw new HttpError(403, 'not_staff', 'This address has no access. Ask an admin to add it.');
  }
  const token = generateToken();
  const expiresAt = addMilliseconds(now, STAFF_SESSION_LIFETIME_MS);
  await db
    .insertInto('staffSession')
    .values({ tokenHash: hashToken(token), staffId: staff.id, expiresAt })
    .execute();
  return token;
}

export async function authenticateStaff(
  { db, clock }: ServerContext,
  request: FastifyRequest,
  requiredRole: StaffRole,
): Promise<StaffCaller> {
  const sessionHash = hashToken(request.cookies[STAFF_SESSION_COOKIE] ?? '');
  const staff = await db
    .selectFrom('staffSession')
    .innerJoin('staff', 'staff.id', 'staffSession.staffId')
    .select(['staff.email', 'staff.role'])
    .where('tokenHash', '=', sessionHash)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!staff) {
    throw new HttpError(401, 'unauthorized', 'Please sign in again.');
  }
  // SameSite alone would admit a form on another subdomain of the chain's site.
  if (!['GET', 'HEAD'].includes(request.method) && !request.headers[CSRF_HEADER]) {
    throw new HttpError(403, 'cross_site_request', `Send the ${CSRF_HEADER} header.`);
  }
  if (!hasStaffAccess(staff.role, requiredRole)) {
    throw new HttpError(403, 'forbidden', 'Only an admin can do this.');
  }
  return { ...staff, sessionHash };
}

export async function deleteStaffSession(db: Database, sessionHash: Buffer): Promise<void> {
  await db.deleteFrom('staffSession').where('tokenHash', '=', sessionHash).execute();
}

export async function deleteExpiredStaffSessions({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('staffSession').where('expiresAt', '<=', clock.now()).execute();
}
