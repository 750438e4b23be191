import { randomUUID } from 'node:crypto';

import type { Staff, StaffInput } from '@punnet/domain/office';

import { type Database, isConstraintViolation } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';

/** Locks the admins' rows, so that two admins cannot remove each other at once. */
async function assertNotLastAdmin(transaction: Database, staffId: string): Promise<void> {
  const admins = await transaction
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'admin')
    .orderBy('id')
    .forUpdate()
    .execute();
  if (admins.length === 1 && admins[0]?.id === staffId) {
    const message = 'This is the only admin. Make someone else an admin first.';
    throw new HttpError(409, 'last_admin', message, 'role');
  }
}

/** Creates `staff`, or updates the role of the row with its id. An address never changes. */
export async function saveStaff(transaction: Database, staff: Staff): Promise<void> {
  if (staff.role !== 'admin') {
    await assertNotLastAdmin(transaction, staff.id);
  }
  try {
    await transaction
      .insertInto('staff')
      .values(staff)
      .onConflict(conflict => conflict.column('id').doUpdateSet({ role: staff.role }))
      .execute();
  } catch (error) {
    if (isConstraintViolation(error, 'staff_email_key')) {
      throw new HttpError(409, 'email_taken', 'This address already has access.', 'email');
    }
    throw error;
  }
}

export async function grantStaffRole(transaction: Database, input: StaffInput): Promise<Staff> {
  const existing = await transaction
    .selectFrom('staff')
    .select('id')
    .where('email', '=', input.email)
    .executeTakeFirst();
  const staff = { ...input, id: existing?.id ?? randomUUID() };
  await saveStaff(transaction, staff);
  return staff;
}

export async function deleteStaff(transaction: Database, { id }: Staff): Promise<void> {
  await assertNotLastAdmin(transaction, id);
  await transaction.deleteFrom('staff').where('id', '=', id).execute();
}
