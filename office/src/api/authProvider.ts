import type { Credentials } from '@punnet/domain/auth';
import { hasStaffAccess, officeSessionRoutes, type StaffRole } from '@punnet/domain/office';
import type { AuthProvider } from 'react-admin';

import { callRoute, queryClient } from './client';
import { isUnauthorized, sessionQuery } from './session';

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
    // Rejecting would leave the page and lose its form. The layout shows an alert instead.
    async checkError(error) {
      if (isUnauthorized(error)) {
        await queryClient.invalidateQueries(sessionQuery);
      }
    },
    async canAccess({ resource }) {
      const { role } = await queryClient.ensureQueryData(sessionQuery);
      return hasStaffAccess(
        role,
        resources.find(({ name }) => name === resource)?.access ?? 'editor',
      );
    },
  };
}
