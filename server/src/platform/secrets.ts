import { createHmac, createSecretKey, hash, randomBytes, timingSafeEqual } from 'node:crypto';

import memoize from 'lodash/memoize.js';

const getSecretKey = memoize((appSecret: string) => createSecretKey(appSecret, 'utf8'));

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** For every request's lookup, since a string costs far less to allocate and send than a Buffer. */
export function hashTokenAsHex(token: string): string {
  return hash('sha256', token, 'hex');
}

/** HMAC of `input` under APP_SECRET. `purpose` keeps the outputs of different uses unrelated. */
export function deriveSecret(
  appSecret: string,
  purpose: string,
  input: string,
  encoding: 'base64url' | 'hex',
): string {
  return createHmac('sha256', getSecretKey(appSecret))
    .update(`${purpose}:${input}`)
    .digest(encoding);
}

export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(hashToken(first), hashToken(second));
}
