import { z } from 'zod';

import { idSchema } from '../api';
import { emailSchema } from '../members';
import { defineResourceRoutes } from './resource';
import { staffRoleSchema } from './session';

export const staffInputSchema = z.object({ email: emailSchema, role: staffRoleSchema });
export type StaffInput = z.infer<typeof staffInputSchema>;

const staffSchema = z.object({ id: idSchema, email: z.string(), role: staffRoleSchema });
export type Staff = z.infer<typeof staffSchema>;

export const officeStaffRoutes = defineResourceRoutes({
  name: 'staff',
  access: 'admin',
  record: staffSchema,
  input: staffInputSchema,
  sortFields: ['email', 'role'],
});
