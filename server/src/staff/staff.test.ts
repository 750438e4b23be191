import { authRoutes } from '@punnet/domain/auth';
import { HOUR_MS } from '@punnet/domain/calendar';
import {
  CSRF_HEADER,
  officeSessionRoutes,
  officeStaffRoutes,
  officeStoreRoutes,
} from '@punnet/domain/office';
import { describe, expect, it } from 'vitest';

import { createTestMember, createTestStore } from '../../test/factories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

function requestCode(email) {
  return server.guest.call(officeSessionRoutes.requestCode, { body: { email } });
}

async function signIn(email) {
  await requestCode(email);
  const code = await server.inbox.takeSignInCode(email);
  return server.guest.call(officeSessionRoutes.signIn, { body: { email, code } });
}

describe('signing in', () => {
  it('opens a session with the e-mailed code', async () => {
    const { email } = await createTestStaff(server);
    const [cookie] = (await signIn(email)).headers['set-cookie'].split(';');

    const session = await server.guest.call(officeSessionRoutes.getSession, {
      headers: { cookie },
    });

    expect(session.body).toMatchObject({ email, role: 'editor', today: '2027-01-06' });
  });

  it('refuses a code that was requested in the app', async () => {
    const { email } = await createTestStaff(server);
    await server.guest.call(authRoutes.requestCode, { body: { email } });
    const code = await server.inbox.takeSignInCode(email);

    const response = await server.guest.call(officeSessionRoutes.signIn, { body: { email, code } });

    expect(response.body.code).toBe('code_expired');
  });

  it('keeps the cookie from scripts, other sites and plain HTTP', async () => {
    const { email } = await createTestStaff(server);

    const attributes = (await signIn(email)).headers['set-cookie'].split('; ');

    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Secure']));
  });

  it('answers a code request and a wrong code alike for staff and strangers', async () => {
    async function guessCode(email) {
      const request = await requestCode(email);
      const code = (await server.inbox.takeSignInCode(email)) === '000000' ? '111111' : '000000';
      const guess = await server.guest.call(officeSessionRoutes.signIn, { body: { email, code } });
      return [request.status, request.body, guess.status, guess.body];
    }
    const { email } = await createTestStaff(server);

    expect(await guessCode('stranger@example.com')).toEqual(await guessCode(email));
  });

  it("refuses a member's correct code", async () => {
    const { email } = await createTestMember(server);

    const response = await signIn(email);

    expect(response.status).toBe(403);
    expect(response.headers['set-cookie']).toBeUndefined();
  });
});

describe('a session', () => {
  it('ends after 12 hours', async () => {
    const editor = await createTestStaff(server);

    server.clock.advance(12 * HOUR_MS);

    expect((await editor.call(officeSessionRoutes.getSession)).status).toBe(401);
  });

  it('ends on signing out', async () => {
    const editor = await createTestStaff(server);

    await editor.call(officeSessionRoutes.signOut);

    expect((await editor.call(officeSessionRoutes.getSession)).status).toBe(401);
  });

  it('ends when the account is deleted', async () => {
    const admin = await createTestStaff(server, 'admin');
    const editor = await createTestStaff(server);

    await admin.call(officeStaffRoutes.delete, { params: { id: editor.id } });

    expect((await editor.call(officeSessionRoutes.getSession)).status).toBe(401);
  });

  it('cannot write without the CSRF header', async () => {
    const editor = await createTestStaff(server);
    const { id } = await createTestStore(server);

    const response = await editor.call(officeStoreRoutes.delete, {
      params: { id },
      headers: { [CSRF_HEADER]: '' },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'cross_site_request' } });
  });
});

describe('the last admin', () => {
  it('cannot be deleted', async () => {
    const admin = await createTestStaff(server, 'admin');

    const response = await admin.call(officeStaffRoutes.delete, { params: { id: admin.id } });

    expect(response.body.code).toBe('last_admin');
  });

  it('cannot become an editor', async () => {
    const { id, email, call } = await createTestStaff(server, 'admin');

    const response = await call(officeStaffRoutes.update, {
      params: { id },
      body: { email, role: 'editor' },
    });

    expect(response.body).toMatchObject({ code: 'last_admin', field: 'role' });
  });

  it('remains when two admins delete each other concurrently', async () => {
    const first = await createTestStaff(server, 'admin');
    const second = await createTestStaff(server, 'admin');

    await Promise.all([
      first.call(officeStaffRoutes.delete, { params: { id: second.id } }),
      second.call(officeStaffRoutes.delete, { params: { id: first.id } }),
    ]);

    expect(await server.db.selectFrom('staff').select('role').execute()).toEqual([
      { role: 'admin' },
    ]);
  });
});

it('refuses a second account for one address', async () => {
  const admin = await createTestStaff(server, 'admin');

  const response = await admin.call(officeStaffRoutes.create, {
    body: { email: admin.email.toUpperCase(), role: 'editor' },
  });

  expect(response.body).toMatchObject({ code: 'email_taken', field: 'email' });
});
