import { z } from 'zod';

import { dateSchema, defineRoute, emptySchema } from '../api';
import { codeRequestSchema, credentialsSchema } from '../auth';
import { chainSettingsSchema } from '../chain';

export const STAFF_SESSION_COOKIE = 'punnet_office';

/** Required on every staff write. Another origin cannot send it, since the server allows no CORS. */
export const CSRF_HEADER = 'x-punnet-office';

export const staffRoleSchema = z.enum(['editor', 'admin'], 'Choose editor or admin.');
export type StaffRole = z.infer<typeof staffRoleSchema>;

export function hasStaffAccess(role: StaffRole, requiredRole: StaffRole): boolean {
  return role === 'admin' || requiredRole === 'editor';
}

const staffSessionSchema = z.object({
  email: z.string(),
  role: staffRoleSchema,
  chain: chainSettingsSchema,
  /** By the server's clock, in the chain's time zone. */
  today: dateSchema,
});
export type StaffSession = z.infer<typeof staffSessionSchema>;

export const officeSessionRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/office/api/session/code',
    access: 'guest',
    summary: 'E-mail a sign-in code. The answer is the same for staff and strangers',
    body: codeRequestSchema,
    response: emptySchema,
    status: 202,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/office/api/session',
    access: 'guest',
    summary: 'Exchange a code for a staff session cookie',
    body: credentialsSchema,
    response: emptySchema,
  }),
  getSession: defineRoute({
    method: 'GET',
    path: '/office/api/session',
    access: 'editor',
    summary: "Get the caller's role and the chain's settings",
    response: staffSessionSchema,
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/office/api/session',
    access: 'editor',
    summary: 'Revoke the staff session',
    response: emptySchema,
  }),
};
