import { cardRoutes } from '@punnet/domain/card';
import { tillRoutes } from '@punnet/domain/till';
import { beforeEach, expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { createTestReward, postTestReceipt, scanTestCard } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';
import { replaceCard } from './cards';

const server = await setUpTestServer();
let member;
let till;

beforeEach(async () => {
  member = await createTestMember(server);
  till = await createTestTill(server);
});

function replaceMemberCard() {
  return server.db.transaction().execute(transaction => replaceCard(transaction, member.cardId));
}

it('gives a blocked card a new, active number with the same points', async () => {
  await postTestReceipt(till, member);
  await server.db.updateTable('card').set({ status: 'blocked' }).execute();

  const number = await replaceMemberCard();

  expect(number).not.toBe(member.cardNumber);
  expect((await member.call(cardRoutes.getCard)).body).toEqual({
    number,
    points: 1,
    status: 'active',
  });
});

it('credits receipts posted to every number that the card has had', async () => {
  const cardNumbers = [member.cardNumber, await replaceMemberCard(), await replaceMemberCard()];

  await Promise.all(cardNumbers.map(cardNumber => postTestReceipt(till, { cardNumber })));

  expect((await member.call(cardRoutes.getCard)).body.points).toBe(3);
});

it("refuses the old card's QR code as expired", async () => {
  const { token } = (await member.call(cardRoutes.refreshToken)).body;

  await replaceMemberCard();

  expect((await till.call(tillRoutes.validateCard, { body: { token } })).body.code).toBe(
    'token_expired',
  );
});

it('refuses to spend a reward with a scan of the old card', async () => {
  const scanId = await scanTestCard(till, member);
  const body = { scanId, rewardId: await createTestReward(server, member), reference: 'T1' };

  await replaceMemberCard();

  expect((await till.call(tillRoutes.redeemReward, { body })).status).toBe(422);
});
