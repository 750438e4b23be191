import { staffInputSchema } from '@punnet/domain/office';

import { HttpError } from '../platform/http/httpError';
import { OperatorError } from '../platform/operatorError';
import { grantStaffRole } from '../staff/staffWrites';
import { type AdminCommand, createUsageError } from './command';
import { recordCommandChange } from './commandChange';

export const staffCommand: AdminCommand = {
  name: 'staff',
  usage: '<email> <editor|admin>',
  async run([email, role, ...extraArgs], withDatabase) {
    const { data: input } = staffInputSchema.safeParse({ email, role });
    if (!input || extraArgs.length > 0) {
      throw createUsageError(staffCommand);
    }
    await withDatabase(async ({ db }) => {
      try {
        await db.transaction().execute(async transaction => {
          const { id } = await grantStaffRole(transaction, input);
          const summary = `Made ${input.email} an ${input.role}`;
          await recordCommandChange(transaction, 'staff', { summary, recordId: id });
        });
      } catch (error) {
        throw error instanceof HttpError ? new OperatorError(error.message) : error;
      }
      console.log(`${input.email} is now an ${input.role}, and can sign in at /office.`);
    });
  },
};
