import { authRoutes } from '@punnet/domain/auth';
import { DAY_MS, MINUTE_MS } from '@punnet/domain/calendar';
import { cardRoutes } from '@punnet/domain/card';
import { tillRoutes } from '@punnet/domain/till';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();
let member, till, pair;

function refreshToken(body) {
  return member.call(cardRoutes.refreshToken, { body });
}

function scanToken(token) {
  return till.call(tillRoutes.validateCard, { body: { token } });
}

beforeEach(async () => {
  member = await createTestMember(server);
  till = await createTestTill(server);
  pair = (await refreshToken()).body;
});

describe('scanning', () => {
  it('identifies the member', async () => {
    expect((await scanToken(pair.token)).body).toEqual({
      scanId: expect.any(String),
      cardNumber: member.cardNumber,
      firstName: 'Ana',
      points: 0,
      rewards: [],
    });
  });

  it('brings the successor into force', async () => {
    expect((await scanToken(pair.next)).status).toBe(200);
    expect((await scanToken(pair.token)).body.code).toBe('token_expired');
  });

  it('refuses the card number alone', async () => {
    expect((await scanToken(member.cardNumber)).body.code).toBe('token_invalid');
  });

  it("refuses one card's secret under another card's number", async () => {
    const other = await createTestMember(server);

    const response = await scanToken(pair.token.replace(member.cardNumber, other.cardNumber));

    expect(response).toMatchObject({ status: 422, body: { code: 'token_invalid' } });
  });

  it.each(['token', 'next'])('refuses %s after 24 hours', async field => {
    server.clock.advance(DAY_MS);

    expect((await scanToken(pair[field])).body.code).toBe('token_expired');
  });

  it.each(['token', 'next'])('refuses %s after signing out', async field => {
    await member.call(authRoutes.signOut);

    expect((await scanToken(pair[field])).status).toBe(422);
  });
});

describe('refreshing', () => {
  it('gives the card number, a hyphen and a secret in capitals and digits', () => {
    expect(pair.token).toMatch(new RegExp(`^${member.cardNumber}-[A-Z0-9]{24}$`));
  });

  it('rotates to the successor when given an empty body', async () => {
    expect((await refreshToken({})).body.token).toBe(pair.next);
    expect((await scanToken(pair.token)).status).toBe(422);
  });

  it('gives an activated successor 24 hours', async () => {
    server.clock.advance(MINUTE_MS);

    const { body } = await refreshToken({ activate: pair.next });

    expect(body).toMatchObject({ token: pair.next, expiresAt: '2027-01-07T10:01:00.000Z' });
  });

  it('gives the same pair when an activation is repeated', async () => {
    const first = await refreshToken({ activate: pair.next });
    server.clock.advance(MINUTE_MS);

    expect((await refreshToken({ activate: pair.next })).body).toEqual(first.body);
  });

  it('refuses a stale activation and changes nothing', async () => {
    const current = await refreshToken({ activate: pair.next });

    expect((await refreshToken({ activate: pair.token })).status).toBe(409);
    expect((await refreshToken({ keep: true })).body).toEqual(current.body);
  });

  it("refuses to activate another member's successor", async () => {
    const other = await createTestMember(server);

    const response = await other.call(cardRoutes.refreshToken, { body: { activate: pair.next } });

    expect(response.status).toBe(409);
    expect((await scanToken(pair.token)).status).toBe(200);
  });

  it('issues an unrelated pair on keep when none is live', async () => {
    server.clock.advance(DAY_MS);

    const { body } = await refreshToken({ keep: true });

    expect([pair.token, pair.next]).not.toContain(body.token);
    expect((await scanToken(body.token)).status).toBe(200);
  });
});

describe('a blocked card', () => {
  beforeEach(async () => {
    await server.db.updateTable('card').set({ status: 'blocked' }).execute();
  });

  it('gets no token', async () => {
    expect(await refreshToken({ keep: true })).toMatchObject({
      status: 403,
      body: { code: 'card_blocked' },
    });
  });

  it('does not scan', async () => {
    expect(await scanToken(pair.token)).toMatchObject({
      status: 422,
      body: { code: 'card_blocked' },
    });
  });
});

it('reports a long foreign QR code as an invalid token', async () => {
  const token = `https://example.com/${'a'.repeat(2000)}`;

  const response = await till.call(tillRoutes.validateCard, { body: { token } });

  expect(response).toMatchObject({ status: 422, body: { code: 'token_invalid' } });
});
