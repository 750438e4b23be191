import type { Credentials } from '@punnet/domain/auth';
import { hasStaffAccess, officeSessionRoutes, type StaffRole } from '@punnet/domain/office';
import { type AuthProvider, HttpError } from 'react-admin';

import { callRoute, queryClient } from './client';
import { sessionQuery } from './session';

function isUnauthorized(error: unknown): error is HttpError {
  return error instanceof HttpError && error.status === 401;
}

export function createAuthProvider(resources: { name: string; access: StaffRole }[]): AuthProvider {
  return {
    async login(credentials: Credentials) {
      await callRoute(officeSessionRoutes.signIn, { body: credentials });
    },
    async logout() {
      try {
        await callRoute(officeSessionRoutes.signOut);
      } catch (error) {
        // react-admin also signs out a visitor who has no session.
        if (!isUnauthorized(error)) {
          throw error;
        }
      }
    },
    async checkAuth() {
      await queryClient.ensureQueryData(sessionQuery);
    },
    checkError: error => (isUnauthorized(error) ? Promise.reject(error) : Promise.resolve()),
    async canAccess({ resource }) {
      const { role } = await queryClient.ensureQueryData(sessionQuery);
      return hasStaffAccess(
        role,
        resources.find(({ name }) => name === resource)?.access ?? 'editor',
      );
    },
  };
}
