import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** HMAC of `input` under APP_SECRET. `purpose` keeps the outputs of different uses unrelated. */
export function deriveSecret(appSecret: string, purpose: string, input: string): Buffer {
  return createHmac('sha256', appSecret).update(`${purpose}:${input}`).digest();
}

export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(hashToken(first), hashToken(second));
}
