import { randomUUID } from 'node:crypto';

import {
  type Credentials,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  TOO_MANY_CODES,
} from '@punnet/domain/auth';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@punnet/domain/calendar';
import { sql } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { SignInPurpose } from '../platform/database/schema.generated';
import { HttpError } from '../platform/http/httpError';
import { areSecretsEqual, deriveSecret, generateToken } from '../platform/secrets';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_REQUESTS_PER_WINDOW = 5;
const REQUEST_WINDOW_MS = HOUR_MS;

export function deriveSignInCode(appSecret: string, nonce: string): string {
  const secret = deriveSecret(appSecret, 'sign-in-code', nonce, 'hex');
  const value = Buffer.from(secret, 'hex').readUIntBE(0, 6);
  return String(value % 10 ** SIGN_IN_CODE_LENGTH).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the code of `email` for `purpose`, and returns its id. Throws 429 past the request limit. */
export async function issueSignInCode(
  db: Database,
  email: string,
  purpose: SignInPurpose,
  now: Date,
): Promise<string> {
  const code = {
    id: randomUUID(),
    purpose,
    nonce: generateToken(),
    expiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
    failedAttemptCount: 0,
  };
  const isWindowOver = sql<boolean>`sign_in_code.window_ends_at <= ${now}`;

  const issued = await db
    .insertInto('signInCode')
    .values({
      ...code,
      email,
      requestCount: 1,
      windowEndsAt: addMilliseconds(now, REQUEST_WINDOW_MS),
    })
    .onConflict(conflict =>
      conflict
        .columns(['email', 'purpose'])
        .doUpdateSet({
          ...code,
          requestCount: sql`case when ${isWindowOver} then 1 else sign_in_code.request_count + 1 end`,
          windowEndsAt: sql`case when ${isWindowOver}
            then excluded.window_ends_at else sign_in_code.window_ends_at end`,
        })
        .where(eb => eb('signInCode.requestCount', '<', MAX_REQUESTS_PER_WINDOW).or(isWindowOver)),
    )
    .returning('id')
    .executeTakeFirst();

  if (!issued) {
    throw new HttpError(
      429,
      TOO_MANY_CODES,
      'We’ve sent several codes to this address. Use the latest one, or try again in an hour.',
    );
  }
  return issued.id;
}

/**
 * Consumes a correct code that was issued for `purpose`, and runs `onVerified` in the same
 * transaction. If `onVerified` throws, the code stays valid.
 */
export async function consumeSignInCode<Result>(
  { db, clock, settings }: ServerContext,
  { email, code }: Credentials,
  purpose: SignInPurpose,
  onVerified: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  // Refusals are returned, not thrown, so that the count of failed attempts commits.
  const outcome = await db.transaction().execute(async transaction => {
    const stored = await transaction
      .selectFrom('signInCode')
      .select(['id', 'nonce'])
      .where('email', '=', email)
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', clock.now())
      .where('failedAttemptCount', '<', MAX_FAILED_ATTEMPT_COUNT)
      .forUpdate()
      .executeTakeFirst();
    if (!stored) {
      return new HttpError(422, 'code_expired', 'That code no longer works. Ask for a new one.');
    }

    if (!areSecretsEqual(code, deriveSignInCode(settings.appSecret, stored.nonce))) {
      await transaction
        .updateTable('signInCode')
        .set(eb => ({ failedAttemptCount: eb('failedAttemptCount', '+', 1) }))
        .where('id', '=', stored.id)
        .execute();
      return new HttpError(422, 'code_incorrect', 'That code isn’t right. Check it and try again.');
    }

    await transaction.deleteFrom('signInCode').where('id', '=', stored.id).execute();
    return onVerified(transaction);
  });

  if (outcome instanceof HttpError) {
    throw outcome;
  }
  return outcome;
}

export async function deleteExpiredSignInCodes({ db, clock }: ServerContext): Promise<void> {
  await db
    .deleteFrom('signInCode')
    .where('expiresAt', '<=', clock.now())
    .where('windowEndsAt', '<=', clock.now())
    .execute();
}
