import type { Access } from '@punnet/domain/api';
import type { Card } from '@punnet/domain/card';
import type { StaffRole } from '@punnet/domain/office';
import type { FastifyRequest } from 'fastify';

export interface MemberCaller {
  memberId: string;
  /** Keys once-per-person limits. See the member table. */
  participantId: string;
  favouriteStoreId: string | null;
  postcode: string | null;
  cardId: string;
  cardNumber: string;
  cardStatus: Card['status'];
}

export interface TillCaller {
  storeId: string;
}

export interface StaffCaller {
  email: string;
  role: StaffRole;
  sessionHash: Buffer;
}

export interface CallerByAccess {
  guest: null;
  member: MemberCaller;
  till: TillCaller;
  editor: StaffCaller;
  admin: StaffCaller;
}

/** Each function identifies the caller of a request, or throws a 401 or 403 HttpError. */
export type Authenticators = {
  [Level in Exclude<Access, 'guest'>]: (request: FastifyRequest) => Promise<CallerByAccess[Level]>;
};

/** The bearer token of a request, or an empty string. */
export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
