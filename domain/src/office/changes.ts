import { z } from 'zod';

import { timestampSchema } from '../api';
import { defineListRoute } from './resource';

const loggedChangeSchema = z.object({
  id: z.int(),
  createdAt: timestampSchema,
  staffEmail: z.string(),
  summary: z.string(),
  changedFields: z.array(z.string()),
  /** Both are null unless the change concerns a member who has not been purged. */
  cardNumber: z.string().nullable(),
  reason: z.string().nullable(),
});
export type LoggedChange = z.infer<typeof loggedChangeSchema>;

export const officeChangeRoutes = {
  list: defineListRoute({
    name: 'changes',
    access: 'admin',
    record: loggedChangeSchema,
    sortFields: ['id'],
  }),
};
