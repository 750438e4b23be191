import { MINUTE_MS } from '@punnet/domain/calendar';
import { officeSessionRoutes, type StaffSession } from '@punnet/domain/office';
import { queryOptions } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { HttpError } from 'react-admin';

import { callRoute } from './client';

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => callRoute(officeSessionRoutes.getSession),
  staleTime: MINUTE_MS,
});

export function isUnauthorized(error: unknown): boolean {
  return error instanceof HttpError && error.status === 401;
}

export const SessionContext = createContext<StaffSession | null>(null);

/** The signed-in person, the chain's settings and today's date. */
export function useSession(): StaffSession {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}
