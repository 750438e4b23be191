import { hash, randomBytes, randomInt } from 'node:crypto';

import type { DrawKind } from '@punnet/domain/draws';
import times from 'lodash/times.js';

/** Leaves out characters that are easily confused, such as 0 and O. */
const TICKET_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const TICKET_PREFIXES: Record<DrawKind, string> = { basket: 'B', weekly: 'W' };

export function hashText(text: string): string {
  return hash('sha256', text);
}

export function generateSeed(): string {
  return randomBytes(32).toString('hex');
}

function generateTicketGroup(): string {
  return times(4, () => TICKET_ALPHABET.charAt(randomInt(TICKET_ALPHABET.length))).join('');
}

/** For example `B-7K2M-9QX4`. */
export function generateTicketCode(kind: DrawKind): string {
  return `${TICKET_PREFIXES[kind]}-${generateTicketGroup()}-${generateTicketGroup()}`;
}
