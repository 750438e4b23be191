import { defineRoute } from '../api';
import { memberSchema, memberUpdateSchema } from './schemas';

export const memberRoutes = {
  getAccount: defineRoute({
    method: 'GET',
    path: '/account',
    access: 'member',
    summary: "Get the member's profile",
    response: memberSchema,
  }),
  updateAccount: defineRoute({
    method: 'PATCH',
    path: '/account',
    access: 'member',
    summary: "Change the given fields of the member's profile",
    body: memberUpdateSchema,
    response: memberSchema,
  }),
};
