import { MINUTE_MS } from '@punnet/domain/calendar';

import type { ServerContext } from '../platform/context';
import { HttpError } from '../platform/http/httpError';
import { areSecretsEqual, deriveSecret } from '../platform/secrets';

const TICKET_LIFETIME_MS = 5 * MINUTE_MS;

function signTicket(appSecret: string, sessionId: string, expiresAtMs: number): string {
  const payload = `${sessionId}.${expiresAtMs}`;
  return `${payload}.${deriveSecret(appSecret, 'game-ticket', payload, 'base64url')}`;
}

export function createTicket({ settings, clock }: ServerContext, sessionId: string): string {
  return signTicket(settings.appSecret, sessionId, clock.now().getTime() + TICKET_LIFETIME_MS);
}

/** Returns the id of the ticket's game session. */
export function verifyTicket({ settings, clock }: ServerContext, ticket: string): string {
  const [sessionId = '', expiry] = ticket.split('.');
  const expiresAtMs = Number(expiry);
  const expectedTicket = signTicket(settings.appSecret, sessionId, expiresAtMs);
  if (!areSecretsEqual(ticket, expectedTicket) || expiresAtMs <= clock.now().getTime()) {
    throw new HttpError(403, 'invalid_ticket', 'These crates can no longer be opened.');
  }
  return sessionId;
}
