import type { ServerContext } from '@punnet/server/platform/context';
import { grantStaffRole } from '@punnet/server/staff/staffWrites';

import { DEMO_ADMIN_EMAIL } from './demoIds';

export async function loadDemoStaff({ db }: ServerContext): Promise<void> {
  await grantStaffRole(db, { email: DEMO_ADMIN_EMAIL, role: 'admin' });
}
