import { randomInt, timingSafeEqual } from 'node:crypto';

import { deriveSecret } from '../platform/secrets';

// 38 characters of the QR alphanumeric set: the most that a version 2 code holds at level M.
const TOKEN_PATTERN = /^(?<cardNumber>\d{13})-(?<serial>[0-9A-Z]{8})[0-9A-F]{16}$/;
const SERIAL_RADIX = 36;
const SERIAL_LENGTH = 8;
const SIGNATURE_LENGTH = 16;

export interface TokenClaims {
  cardNumber: string;
  serial: number;
}

/** Draws from the lower half of the range, which leaves room for any number of increments. */
export function generateSerial(): number {
  return randomInt(SERIAL_RADIX ** SERIAL_LENGTH / 2);
}

export function encodeToken(appSecret: string, { cardNumber, serial }: TokenClaims): string {
  const payload = `${cardNumber}-${serial.toString(SERIAL_RADIX).padStart(SERIAL_LENGTH, '0')}`;
  const signature = deriveSecret(appSecret, 'card-token', payload, 'hex');
  return (payload + signature.slice(0, SIGNATURE_LENGTH)).toUpperCase();
}

/** Returns null unless this server signed `token`. Says nothing of whether it is in force. */
export function decodeToken(appSecret: string, token: string): TokenClaims | null {
  const { cardNumber, serial } = TOKEN_PATTERN.exec(token)?.groups ?? {};
  if (!cardNumber || !serial) {
    return null;
  }
  const claims = { cardNumber, serial: parseInt(serial, SERIAL_RADIX) };
  // TOKEN_PATTERN gives both the same length.
  const isSigned = timingSafeEqual(Buffer.from(token), Buffer.from(encodeToken(appSecret, claims)));
  return isSigned ? claims : null;
}
