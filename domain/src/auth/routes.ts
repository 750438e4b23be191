import { defineRoute, emptySchema } from '../api';
import { codeRequestSchema, sessionSchema, verificationSchema } from './schemas';

export const authRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/code',
    access: 'guest',
    summary: 'E-mail a sign-in code. The answer is the same for members and strangers',
    body: codeRequestSchema,
    response: emptySchema,
    status: 202,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/verify',
    access: 'guest',
    summary: 'Exchange a code for a session. With firstName and acceptRules, also sign up',
    body: verificationSchema,
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/auth/session',
    access: 'member',
    summary: 'Revoke the session, the card token and its successor',
    response: emptySchema,
  }),
};
