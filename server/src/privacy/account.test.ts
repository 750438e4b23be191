import { DAY_MS } from '@punnet/domain/calendar';
import { cardRoutes } from '@punnet/domain/card';
import { memberRoutes } from '@punnet/domain/members';
import { privacyRoutes, PURGE_DELAY_DAYS } from '@punnet/domain/privacy';
import { productRoutes } from '@punnet/domain/products';
import { tillRoutes } from '@punnet/domain/till';
import { describe, expect, it } from 'vitest';

import { createTestMember, createTestProduct, createTestTill } from '../../test/factories';
import { createTestClient } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';
import { createSession } from '../auth/sessions';
import { purgeDeletedAccounts } from './deletion';

const server = await setUpTestServer();

describe('the data download', () => {
  it('gathers the sections of several features', async () => {
    const member = await createTestMember(server);
    const product = await createTestProduct(server);
    await member.call(productRoutes.setFavourite, {
      params: { id: product.id },
      body: { isFavourite: true },
    });

    const { body } = await member.call(privacyRoutes.exportAccount);

    expect(body).toMatchObject({
      profile: { email: member.email },
      card: { number: member.cardNumber },
      favouriteProducts: [{ id: product.id }],
    });
  });

  it('holds nothing of another member', async () => {
    const member = await createTestMember(server);
    const otherMember = await createTestMember(server);

    const { body } = await member.call(privacyRoutes.exportAccount);

    expect(JSON.stringify(body)).not.toContain(otherMember.email);
    expect(body.sessions).toHaveLength(1);
  });
});

describe('deleting an account', () => {
  it("refuses the member's other sessions", async () => {
    const member = await createTestMember(server);
    const otherToken = await createSession(server.db, member.memberId, server.clock.now());

    await member.call(privacyRoutes.deleteAccount);

    const response = await createTestClient(server.http, otherToken).call(memberRoutes.getAccount);
    expect(response.status).toBe(401);
  });

  it('leaves other members signed in', async () => {
    const member = await createTestMember(server);
    const otherMember = await createTestMember(server);

    await member.call(privacyRoutes.deleteAccount);

    expect((await otherMember.call(cardRoutes.getCard)).body.status).toBe('active');
  });

  it('stops the card at the till', async () => {
    const member = await createTestMember(server);
    const till = await createTestTill(server);
    const { token } = (await member.call(cardRoutes.refreshToken)).body;

    await member.call(privacyRoutes.deleteAccount);

    expect((await till.call(tillRoutes.validateCard, { body: { token } })).status).toBe(422);
  });

  it('lets the address rejoin as a new member with the same participant id', async () => {
    const member = await createTestMember(server);
    await member.call(privacyRoutes.deleteAccount);

    const newMember = await createTestMember(server, { email: member.email });

    expect(newMember.memberId).not.toBe(member.memberId);
    expect(newMember.participantId).toBe(member.participantId);
  });
});

describe('the purge', () => {
  async function listMemberIdsAfter(milliseconds) {
    server.clock.advance(milliseconds);
    await purgeDeletedAccounts(server.context);
    const members = await server.db.selectFrom('member').select('id').execute();
    return members.map(member => member.id);
  }

  it('keeps a deleted account until the delay has passed', async () => {
    const member = await createTestMember(server);
    await member.call(privacyRoutes.deleteAccount);

    expect(await listMemberIdsAfter(PURGE_DELAY_DAYS * DAY_MS - 1)).toEqual([member.memberId]);
  });

  it('removes the deleted account, and not the new one with its address', async () => {
    const member = await createTestMember(server);
    await member.call(privacyRoutes.deleteAccount);
    const newMember = await createTestMember(server, { email: member.email });

    expect(await listMemberIdsAfter(PURGE_DELAY_DAYS * DAY_MS)).toEqual([newMember.memberId]);
  });
});
