import { randomUUID } from 'node:crypto';

import { cardRoutes } from '@punnet/domain/card';
import { officeMemberActionRoutes as routes, officeMemberRoutes } from '@punnet/domain/office';
import { pointsRoutes } from '@punnet/domain/points';
import { privacyRoutes } from '@punnet/domain/privacy';
import { rewardRoutes } from '@punnet/domain/rewards';
import { tillRoutes } from '@punnet/domain/till';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { scanTestCard } from '../../test/saleFactories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const REASON = 'The till missed the card';
const VOUCHER = { title: 'Thank-you voucher', kind: 'voucher', valueCents: 500, validityDays: 10 };

const server = await setUpTestServer();
let admin, member;

function postAction(route, fields = {}) {
  const body = { idempotencyKey: randomUUID(), reason: REASON, ...fields };
  return admin.call(route, { params: { id: member.memberId }, body });
}

async function postRepeatedAction(route, fields = {}) {
  const idempotencyKey = randomUUID();
  await Promise.all(times(5, () => postAction(route, { ...fields, idempotencyKey })));
}

async function fetchAsAdmin(route) {
  return (await admin.call(route, { params: { id: member.memberId } })).body;
}

async function fetchAsMember(route) {
  return (await member.call(route)).body;
}

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
  member = await createTestMember(server);
});

describe('cards', () => {
  it('stops the QR code of a blocked card', async () => {
    const till = await createTestTill(server);
    const { token } = await fetchAsMember(cardRoutes.refreshToken);
    const validateCard = () => till.call(tillRoutes.validateCard, { body: { token } });
    expect((await validateCard()).body).toHaveProperty('scanId');

    await postAction(routes.blockCard);

    expect((await validateCard()).body).not.toHaveProperty('scanId');
  });

  it('lets a till scan an unblocked card', async () => {
    await postAction(routes.blockCard);

    await postAction(routes.unblockCard);

    expect(await scanTestCard(await createTestTill(server), member)).toBeDefined();
  });

  it('replaces a blocked card with an active one that keeps its points', async () => {
    await postAction(routes.adjustPoints, { points: 120 });
    await postAction(routes.blockCard);

    await postAction(routes.replaceCard);

    const { card } = await fetchAsAdmin(officeMemberRoutes.get);
    expect(card).toMatchObject({ points: 120, status: 'active' });
    expect(card.number).not.toBe(member.cardNumber);
  });

  it('signs the member out when it replaces their card', async () => {
    await postAction(routes.replaceCard);

    expect((await member.call(cardRoutes.getCard)).status).toBe(401);
  });
});

describe('points and rewards', () => {
  it('shows the reason for an adjustment in the member’s history', async () => {
    await postAction(routes.adjustPoints, { points: 40 });

    expect(await fetchAsMember(pointsRoutes.listPointsEntries)).toMatchObject({
      points: 40,
      items: [{ kind: 'adjustment', subject: REASON }],
    });
  });

  it('gives a voucher that the till applies automatically', async () => {
    await postAction(routes.giveReward, VOUCHER);

    expect((await fetchAsMember(rewardRoutes.listRewards)).items).toMatchObject([
      { valueCents: 500, isAutomatic: true, expiresAt: '2027-01-16' },
    ]);
  });
});

describe('concurrent requests with one idempotency key', () => {
  it('adjust points once', async () => {
    await postRepeatedAction(routes.adjustPoints, { points: 40 });

    expect((await fetchAsMember(cardRoutes.getCard)).points).toBe(40);
  });

  it('give one reward', async () => {
    await postRepeatedAction(routes.giveReward, VOUCHER);

    expect((await fetchAsMember(rewardRoutes.listRewards)).items).toHaveLength(1);
  });

  it('replace a card once', async () => {
    await postRepeatedAction(routes.replaceCard);

    const { replacedCardNumbers } = await fetchAsAdmin(officeMemberRoutes.get);
    expect(replacedCardNumbers).toEqual([member.cardNumber]);
  });

  it('log one change with its author and reason', async () => {
    await postRepeatedAction(routes.blockCard);

    expect((await fetchAsAdmin(officeMemberRoutes.listChanges)).items).toMatchObject([
      { summary: 'Blocked a card', reason: REASON, staffEmail: admin.email },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['reason', { reason: ' ' }, routes.blockCard],
    ['points', { points: 0 }, routes.adjustPoints],
    ['points', { points: 10_001 }, routes.adjustPoints],
    ['valueCents', { ...VOUCHER, valueCents: null }, routes.giveReward],
  ])('names %s in %o', async (field, fields, route) => {
    expect((await postAction(route, fields)).body.field).toBe(field);
  });

  it('does not unblock the card of a deleted account', async () => {
    await member.call(privacyRoutes.deleteAccount);

    expect((await postAction(routes.unblockCard)).status).toBe(404);
  });

  it.each(Object.values(routes))('refuses an editor on $path', async route => {
    const editor = await createTestStaff(server);

    expect((await editor.call(route, { params: { id: member.memberId } })).status).toBe(403);
  });
});
