import { formatCardNumber } from '@punnet/domain/card';
import { officeMemberRoutes as routes } from '@punnet/domain/office';
import { privacyRoutes } from '@punnet/domain/privacy';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { createTestReward, postTestReceipt } from '../../test/saleFactories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';
import { replaceCard } from '../card/cards';

const server = await setUpTestServer();
let admin, member, otherMember;

async function searchEmails(q) {
  return (await admin.call(routes.list, { query: { q } })).body.items.map(item => item.email);
}

beforeEach(async () => {
  admin = await createTestStaff(server, 'admin');
  member = await createTestMember(server, { email: 'ana@example.com' });
  otherMember = await createTestMember(server, { email: 'diana@example.com' });
});

describe('search', () => {
  it('matches the start of an address in any case', async () => {
    expect(await searchEmails('ANA@')).toEqual([member.email]);
  });

  it('matches a card number as the app shows it', async () => {
    expect(await searchEmails(formatCardNumber(member.cardNumber))).toEqual([member.email]);
  });

  it('matches a replaced card number', async () => {
    await replaceCard(server.db, member.cardId);

    expect(await searchEmails(member.cardNumber)).toEqual([member.email]);
  });

  it.each(['', '%', '2900000000001'])('matches nobody for "%s"', async q => {
    expect(await searchEmails(q)).toEqual([]);
  });

  it('skips a deleted account', async () => {
    await member.call(privacyRoutes.deleteAccount);

    expect(await searchEmails(member.cardNumber)).toEqual([]);
  });

  it('refuses an editor', async () => {
    const editor = await createTestStaff(server);

    expect((await editor.call(routes.list, { query: { q: 'ana' } })).status).toBe(403);
  });
});

describe('history', () => {
  beforeEach(async () => {
    await postTestReceipt(await createTestTill(server), member);
    await createTestReward(server, member);
  });

  it.each([routes.listReceipts, routes.listPointsEntries, routes.listRewards])(
    'lists only the rows of that member in $path',
    async route => {
      const listItems = async ({ memberId }) =>
        (await admin.call(route, { params: { id: memberId } })).body.items;

      expect(await listItems(member)).toHaveLength(1);
      expect(await listItems(otherMember)).toEqual([]);
    },
  );

  it('opens a receipt only under its own member', async () => {
    const { body } = await admin.call(routes.listReceipts, { params: { id: member.memberId } });
    const getReceipt = ({ memberId }) =>
      admin.call(routes.getReceipt, { params: { id: memberId, receiptId: body.items[0].id } });

    expect((await getReceipt(member)).body.lines).toMatchObject([{ amountCents: 100 }]);
    expect((await getReceipt(otherMember)).status).toBe(404);
  });
});
