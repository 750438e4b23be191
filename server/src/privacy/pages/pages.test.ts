import { authRoutes } from '@punnet/domain/auth';
import { memberRoutes } from '@punnet/domain/members';
import { describe, expect, it } from 'vitest';

import { createTestMember } from '../../../test/factories';
import { setUpTestServer } from '../../../test/testServer';
import { createUnsubscribeUrl } from '../../members/unsubscribeLink';

const server = await setUpTestServer();

function postForm(url, fields) {
  return server.http.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

it('refuses a form on an API route', async () => {
  const response = await postForm(authRoutes.requestCode.path, { email: 'ana@example.com' });

  expect(response.statusCode).toBe(415);
});

describe('the deletion page', () => {
  async function requestCode(email) {
    await postForm('/delete-account', { email });
    return server.inbox.takeSignInCode(email);
  }

  it('deletes the account with the e-mailed code', async () => {
    const { email, call } = await createTestMember(server);

    const response = await postForm('/delete-account', { email, code: await requestCode(email) });

    expect(response.body).toContain('Your account is deleted');
    expect((await call(memberRoutes.getAccount)).status).toBe(401);
  });

  it('keeps the account when given a code that was requested in the app', async () => {
    const { email, call } = await createTestMember(server);
    await server.guest.call(authRoutes.requestCode, { body: { email } });

    await postForm('/delete-account', { email, code: await server.inbox.takeSignInCode(email) });

    expect((await call(memberRoutes.getAccount)).status).toBe(200);
  });

  it("keeps the account when given another address's code", async () => {
    const { email, call } = await createTestMember(server);
    await requestCode(email);
    const code = await requestCode('other@example.com');

    const response = await postForm('/delete-account', { email, code });

    expect(response.body).toContain('That code isn’t right.');
    expect((await call(memberRoutes.getAccount)).status).toBe(200);
  });

  it('answers a request for a code alike for a member and a stranger', async () => {
    const email = 'ana@example.com';
    const strangerResponse = await postForm('/delete-account', { email });
    await createTestMember(server, { email });

    const memberResponse = await postForm('/delete-account', { email });

    expect(memberResponse.body).toBe(strangerResponse.body);
  });

  it('tells the verified owner of an address that it has no account', async () => {
    const email = 'stranger@example.com';

    const response = await postForm('/delete-account', { email, code: await requestCode(email) });

    expect(response.body).toContain('There’s no account to delete');
  });

  it.each([{}, { code: '1' }])('escapes an invalid address posted with %j', async fields => {
    const response = await postForm('/delete-account', { email: '"><b>ana', ...fields });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;ana"');
    expect(response.body).not.toContain('<b>');
  });
});

describe('the unsubscribe link', () => {
  async function createSubscriber() {
    const member = await createTestMember(server, { marketingConsent: true });
    return { ...member, url: createUnsubscribeUrl(server.context.settings, member.memberId) };
  }

  async function hasConsent(member) {
    return (await member.call(memberRoutes.getAccount)).body.marketingConsent;
  }

  it('changes nothing on a GET', async () => {
    const member = await createSubscriber();

    const response = await server.http.inject(member.url);

    expect(response.body).toContain('<form method="post">');
    expect(await hasConsent(member)).toBe(true);
  });

  it('withdraws consent on a URL-encoded one-click POST', async () => {
    const member = await createSubscriber();

    await postForm(member.url, { 'List-Unsubscribe': 'One-Click' });

    expect(await hasConsent(member)).toBe(false);
  });

  it('withdraws consent on a multipart one-click POST', async () => {
    const member = await createSubscriber();
    const payload = new FormData();
    payload.set('List-Unsubscribe', 'One-Click');

    await server.http.inject({ method: 'POST', url: member.url, payload });

    expect(await hasConsent(member)).toBe(false);
  });

  it("refuses one member's signature for another's id", async () => {
    const member = await createSubscriber();
    const otherMember = await createSubscriber();

    const response = await postForm(member.url.replace(member.memberId, otherMember.memberId), {});

    expect(response.statusCode).toBe(404);
    expect(await hasConsent(otherMember)).toBe(true);
  });
});
