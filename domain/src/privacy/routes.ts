import { z } from 'zod';

import { defineRoute, emptySchema } from '../api';

const webPage = {
  access: 'guest',
  response: z.string(),
  responseType: 'text/html; charset=utf-8',
} as const;

/** A page validates its own fields, so that it can answer a mistake in HTML. */
const pageFieldSchema = z.string().max(1000);
const unsubscribeQuerySchema = z.object({ token: pageFieldSchema.default('') });

export const privacyRoutes = {
  exportAccount: defineRoute({
    method: 'GET',
    path: '/account/export',
    access: 'member',
    summary: 'Download everything held about the member, as a JSON file',
    response: z.custom<ArrayBuffer | Uint8Array>(),
    responseType: 'application/json',
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/account',
    access: 'member',
    summary: 'Revoke every session and the card at once, and schedule the purge',
    response: emptySchema,
  }),
  getDeletionPage: defineRoute({
    ...webPage,
    method: 'GET',
    path: '/delete-account',
    summary: 'Show the page for deleting an account without the app',
  }),
  submitDeletionPage: defineRoute({
    ...webPage,
    method: 'POST',
    path: '/delete-account',
    summary: 'E-mail a code or, given that code, delete the account',
    body: z.object({ email: pageFieldSchema, code: pageFieldSchema.optional() }),
  }),
  getUnsubscribePage: defineRoute({
    ...webPage,
    method: 'GET',
    path: '/unsubscribe',
    summary: 'Ask for confirmation. It changes nothing, because mail scanners follow links',
    query: unsubscribeQuerySchema,
  }),
  unsubscribe: defineRoute({
    ...webPage,
    method: 'POST',
    path: '/unsubscribe',
    summary: 'Withdraw marketing consent, from the page or in one click from a mail client',
    query: unsubscribeQuerySchema,
  }),
};
