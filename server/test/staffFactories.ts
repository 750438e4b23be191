import {
  CSRF_HEADER,
  type Staff,
  STAFF_SESSION_COOKIE,
  type StaffRole,
} from '@punnet/domain/office';
import uniqueId from 'lodash/uniqueId.js';

import type { Server } from '../src/server';
import { createStaffSession } from '../src/staff/staffSessions';
import { grantStaffRole } from '../src/staff/staffWrites';
import { createTestClient, type TestClient } from './testClient';

export interface TestStaff extends Staff, TestClient {
  sessionToken: string;
}

/** A signed-in editor or admin. A Buffer body is sent as a file. */
export async function createTestStaff(
  { context: { db, clock }, http }: Server,
  role: StaffRole = 'editor',
): Promise<TestStaff> {
  const staff = await grantStaffRole(db, { email: `${uniqueId(role)}@example.com`, role });
  const sessionToken = await createStaffSession(db, staff.email, clock.now());
  const client = createTestClient(http);

  const call: TestClient['call'] = (route, input = {}) => {
    const headers = {
      cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}`,
      [CSRF_HEADER]: '1',
      ...(Buffer.isBuffer(input.body) && { 'content-type': 'application/octet-stream' }),
      ...input.headers,
    };
    return client.call(route, { ...input, headers });
  };

  return { ...staff, sessionToken, call };
}
