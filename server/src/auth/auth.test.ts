import { authRoutes } from '@punnet/domain/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@punnet/domain/calendar';
import { cardRoutes } from '@punnet/domain/card';
import { sql } from 'kysely';
import { countBy, times } from 'lodash';
import { describe, expect, it, vi } from 'vitest';

import { createTestMember } from '../../test/factories';
import { createTestClient } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';
import { issueSignInCode } from './signInCodes';

const server = await setUpTestServer();
const EMAIL = 'ana@example.com';
const SIGN_UP_DETAILS = { firstName: 'Ana', acceptRules: true };

function requestCode(email = EMAIL) {
  return server.guest.call(authRoutes.requestCode, { body: { email } });
}

async function receiveCode() {
  await requestCode();
  return server.inbox.takeSignInCode(EMAIL);
}

function verifyCode(code, details = SIGN_UP_DETAILS) {
  return server.guest.call(authRoutes.verifyCode, { body: { email: EMAIL, code, ...details } });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('signing up', () => {
  it('creates a member with an active card and no points', async () => {
    const { body } = await verifyCode(await receiveCode());

    const card = await createTestClient(server.http, body.token).call(cardRoutes.getCard);

    expect(body.member).toMatchObject({ email: EMAIL, firstName: 'Ana', marketingConsent: false });
    expect(card.body).toEqual({
      number: expect.stringMatching(/^29\d{11}$/),
      points: 0,
      status: 'active',
    });
  });

  it('keeps the code valid when an unknown address tries to sign in', async () => {
    const code = await receiveCode();

    expect((await verifyCode(code, {})).body.code).toBe('sign_up_required');
    expect((await verifyCode(code)).status).toBe(200);
  });

  it('requires acceptance of the rules', async () => {
    const response = await verifyCode(await receiveCode(), {
      firstName: 'Ana',
      acceptRules: false,
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'acceptRules' } });
  });

  it('treats addresses that differ in case and padding as one member', async () => {
    const { memberId } = await createTestMember(server, { email: EMAIL });
    await requestCode(' Ana@Example.com ');
    const code = await server.inbox.takeSignInCode(EMAIL);

    const { body } = await verifyCode(code, { ...SIGN_UP_DETAILS, email: 'ANA@example.com' });

    expect(body.member.id).toBe(memberId);
  });
});

describe('a sign-in code', () => {
  it('is acknowledged identically for a member and a stranger', async () => {
    const member = await createTestMember(server);

    const responses = [await requestCode(member.email), await requestCode('stranger@example.com')];

    expect(responses.map(({ status, body }) => [status, body])).toEqual([
      [202, {}],
      [202, {}],
    ]);
  });

  it('works once among concurrent attempts', async () => {
    const code = await receiveCode();

    const responses = await Promise.all(times(10, () => verifyCode(code)));

    expect(countBy(responses, 'status')).toEqual({ 200: 1, 422: 9 });
  });

  it('expires after ten minutes', async () => {
    const code = await receiveCode();
    server.clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it('is compared with only five of many concurrent incorrect attempts', async () => {
    const code = await receiveCode();

    const responses = await Promise.all(times(20, () => verifyCode(getIncorrectCode(code))));

    expect(countBy(responses, 'body.code')).toEqual({ code_incorrect: 5, code_expired: 15 });
    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it('is limited to five concurrent requests per address', async () => {
    const responses = await Promise.all(times(12, () => requestCode()));

    expect(countBy(responses, 'status')).toEqual({ 202: 5, 429: 7 });
  });

  it('can be requested again an hour after the limit', async () => {
    await Promise.all(times(5, () => requestCode()));
    server.clock.advance(HOUR_MS);

    expect((await requestCode()).status).toBe(202);
  });

  it('is sent again after a mail failure', async () => {
    const send = vi.spyOn(server.inbox, 'send').mockRejectedValueOnce(new Error('SMTP is down'));

    expect(await receiveCode()).toMatch(/^\d{6}$/);
    expect(send).toHaveBeenCalledTimes(2);
  });
});

describe('a session', () => {
  it('is stored only as a hash', async () => {
    const { sessionToken } = await createTestMember(server);

    const { rows } = await sql`
      select token_hash = sha256(convert_to(${sessionToken}, 'UTF8')) as is_hashed from session
    `.execute(server.db);

    expect(rows).toEqual([{ isHashed: true }]);
  });

  it('is refused after signing out', async () => {
    const member = await createTestMember(server);

    await member.call(authRoutes.signOut);

    expect((await member.call(cardRoutes.getCard)).status).toBe(401);
  });

  it('expires after a year without use', async () => {
    const member = await createTestMember(server);
    server.clock.advance(365 * DAY_MS);

    expect((await member.call(cardRoutes.getCard)).status).toBe(401);
  });

  it('is extended by use', async () => {
    const member = await createTestMember(server);
    server.clock.advance(300 * DAY_MS);
    await member.call(cardRoutes.getCard);
    server.clock.advance(300 * DAY_MS);

    expect((await member.call(cardRoutes.getCard)).status).toBe(200);
  });
});

it('logs neither the address nor the session token', async () => {
  const { body } = await verifyCode(await receiveCode());

  const log = server.logLines.join('');

  expect(log).toContain('/auth/verify');
  expect(log).not.toContain(EMAIL);
  expect(log).not.toContain(body.token);
});

describe('five deletion codes for the same address', () => {
  async function issueDeletionCodes() {
    await Promise.all(
      times(5, () => issueSignInCode(server.db, EMAIL, 'deletion', server.clock.now())),
    );
  }

  it('leave a sign-in code valid', async () => {
    const code = await receiveCode();

    await issueDeletionCodes();

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('do not count towards the limit on sign-in codes', async () => {
    await issueDeletionCodes();

    expect((await requestCode()).status).toBe(202);
  });
});
