import { type GiftCampaignInput, giftRoutes } from '@punnet/domain/gifts';
import { rewardRoutes } from '@punnet/domain/rewards';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { describe, expect, it } from 'vitest';

import { createTestMember, createTestTill, type TestMember } from '../../test/factories';
import { postTestReceipt } from '../../test/saleFactories';
import { TEST_START_TIME } from '../../test/testClock';
import { setUpTestServer } from '../../test/testServer';
import { closeAccount } from '../privacy/deletion';
import { createGiftCampaign, updateGiftCampaign } from './campaignWrites';
import { deliverDueGifts } from './delivery';

const server = await setUpTestServer();
const { context, db, clock } = server;

async function createCampaign(overrides: Partial<GiftCampaignInput> = {}) {
  const campaign: GiftCampaignInput = {
    name: 'Winter gift',
    trigger: 'date',
    isActive: true,
    startsOn: '2027-01-06',
    endsOn: null,
    rewardTitle: 'A baguette',
    rewardKind: 'gift',
    valueCents: null,
    imageKey: null,
    validityDays: 10,
    ...overrides,
  };
  return { ...campaign, id: await createGiftCampaign(context, db, campaign) };
}

async function createMemberAt(createdAt: string) {
  const member = await createTestMember(server);
  await db.updateTable('member').set({ createdAt }).where('id', '=', member.memberId).execute();
  return member;
}

async function deliverGiftsAt(timestamp = TEST_START_TIME) {
  clock.set(timestamp);
  await deliverDueGifts(context);
}

async function postReceiptAt(member: TestMember, timestamp = TEST_START_TIME, amountCents = 100) {
  clock.set(timestamp);
  const sale = { purchasedAt: timestamp, lines: [{ amountCents }] };
  expect((await postTestReceipt(await createTestTill(server), member, sale)).status).toBe(201);
}

async function countGifts({ memberId }: TestMember) {
  const query = db.selectFrom('reward').select('id').where('memberId', '=', memberId);
  return (await query.execute()).length;
}

describe('a gift on a date', () => {
  it("arrives at midnight in the chain's time zone", async () => {
    const member = await createTestMember(server);
    await createCampaign({ startsOn: '2027-01-07' });

    await deliverGiftsAt('2027-01-06T22:59:59Z');
    expect(await countGifts(member)).toBe(0);
    await deliverGiftsAt('2027-01-06T23:00:00Z');
    expect(await countGifts(member)).toBe(1);
  });

  it('reaches each of 1,200 members once when four processes deliver it', async () => {
    await sql`
      insert into member (email, first_name, marketing_consent, rules_accepted_at, created_at)
      select index || '@example.com', 'Ana', false, '2026-01-01', '2026-01-01 10:00:00.123456Z'
      from generate_series(1, 1200) as index
    `.execute(db);
    await createCampaign();

    await Promise.all(times(4, () => deliverDueGifts(context)));

    const rewards = await db.selectFrom('reward').select('memberId').execute();
    expect(rewards).toHaveLength(1200);
    expect(new Set(rewards.map(reward => reward.memberId)).size).toBe(1200);
  });

  it('reaches those who join later that day, but not the next', async () => {
    await createCampaign();
    await deliverGiftsAt();
    const sameDayMember = await createMemberAt('2027-01-06T22:59:00Z');
    const nextDayMember = await createMemberAt('2027-01-06T23:00:00Z');

    await deliverGiftsAt('2027-01-06T23:01:00Z');

    expect([await countGifts(sameDayMember), await countGifts(nextDayMember)]).toEqual([1, 0]);
  });

  it('arrives after downtime with its full validity', async () => {
    const member = await createTestMember(server);
    await createCampaign();

    await deliverGiftsAt('2027-01-20T10:00:00Z');

    expect((await member.call(rewardRoutes.listRewards)).body.items).toMatchObject([
      { title: 'A baguette', isAutomatic: false, expiresAt: '2027-01-30' },
    ]);
  });

  it('is not given again to someone who deletes their account and rejoins', async () => {
    const member = await createTestMember(server);
    await createCampaign();
    await deliverGiftsAt();
    await closeAccount(db, member.memberId, clock.now());
    const rejoinedMember = await createTestMember(server, { email: member.email });

    await deliverGiftsAt();

    expect(await countGifts(rejoinedMember)).toBe(0);
  });

  it('skips a deleted account', async () => {
    const member = await createTestMember(server);
    await closeAccount(db, member.memberId, clock.now());
    await createCampaign();

    await deliverGiftsAt();

    expect(await countGifts(member)).toBe(0);
  });
});

describe('an anniversary gift', () => {
  it('arrives once a year, and not on the day of joining', async () => {
    const member = await createTestMember(server);
    await createCampaign({ trigger: 'anniversary' });

    await deliverGiftsAt('2028-01-05T10:00:00Z');
    expect(await countGifts(member)).toBe(0);
    await deliverGiftsAt('2029-01-06T10:00:00Z');
    expect(await countGifts(member)).toBe(2);
  });

  it.each([
    ['2027-02-27', '2027-02-28'],
    ['2028-02-28', '2028-02-29'],
  ])('for 29 February comes after %s, on %s', async (previousDate, expectedDate) => {
    const member = await createMemberAt('2024-02-28T23:30:00Z');
    await createCampaign({ trigger: 'anniversary', startsOn: previousDate });

    await deliverGiftsAt(`${previousDate}T10:00:00Z`);
    expect(await countGifts(member)).toBe(0);
    await deliverGiftsAt(`${expectedDate}T10:00:00Z`);
    expect(await countGifts(member)).toBe(1);
  });

  it('covers only the days from its creation to its end', async () => {
    const joinDates = ['2026-01-05', '2026-01-08', '2026-01-09'];
    const members = await Promise.all(joinDates.map(date => createMemberAt(`${date}T10:00:00Z`)));
    await createCampaign({ trigger: 'anniversary', startsOn: '2027-01-01', endsOn: '2027-01-08' });

    await deliverGiftsAt('2027-01-20T10:00:00Z');

    expect(await Promise.all(members.map(countGifts))).toEqual([0, 1, 0]);
  });
});

describe('a first purchase gift', () => {
  it('comes with the first purchase only', async () => {
    const member = await createTestMember(server);
    await createCampaign({ trigger: 'firstPurchase' });

    for (const timestamp of [TEST_START_TIME, '2027-01-08T10:00:00Z']) {
      await postReceiptAt(member, timestamp);
      await deliverGiftsAt(timestamp);
      expect(await countGifts(member)).toBe(1);
    }
  });

  it('skips a member who had bought before the campaign', async () => {
    const member = await createTestMember(server);
    await createCampaign({ trigger: 'firstPurchase', startsOn: '2027-01-07' });
    await postReceiptAt(member, '2027-01-06T22:59:00Z');
    await deliverGiftsAt('2027-01-06T23:00:00Z');
    await postReceiptAt(member, '2027-01-06T23:01:00Z');

    await deliverGiftsAt('2027-01-06T23:02:00Z');

    expect(await countGifts(member)).toBe(0);
  });

  it('does not count a refund as a purchase', async () => {
    const member = await createTestMember(server);
    await createCampaign({ trigger: 'firstPurchase' });
    await postReceiptAt(member, TEST_START_TIME, -100);

    await deliverGiftsAt();

    expect(await countGifts(member)).toBe(0);
  });

  it('finds a receipt that commits after a later check', async () => {
    const member = await createTestMember(server);
    await createCampaign({ trigger: 'firstPurchase' });
    await deliverGiftsAt('2027-01-06T10:01:00Z');
    await postReceiptAt(member, '2027-01-06T10:00:59Z');

    await deliverGiftsAt('2027-01-06T10:02:00Z');

    expect(await countGifts(member)).toBe(1);
  });

  it('is announced until the member buys', async () => {
    const member = await createTestMember(server);
    const { id, name, trigger } = await createCampaign({ trigger: 'firstPurchase' });
    const listGifts = async () => (await member.call(giftRoutes.listUpcomingGifts)).body.items;

    expect(await listGifts()).toEqual([{ id, name, trigger, date: null }]);
    await postReceiptAt(member);
    expect(await listGifts()).toEqual([]);
  });
});

describe('editing a campaign', () => {
  it('refuses a date in the past', async () => {
    await expect(createCampaign({ startsOn: '2027-01-05' })).rejects.toMatchObject({
      field: 'startsOn',
    });
  });

  it('stops its gifts when it is paused', async () => {
    const member = await createTestMember(server);
    await updateGiftCampaign(context, db, { ...(await createCampaign()), isActive: false });

    await deliverGiftsAt();

    expect(await countGifts(member)).toBe(0);
  });

  it('refuses another trigger once a gift has been given', async () => {
    await createTestMember(server);
    const campaign = await createCampaign();
    await deliverGiftsAt();

    await expect(
      updateGiftCampaign(context, db, { ...campaign, trigger: 'anniversary' }),
    ).rejects.toMatchObject({ code: 'campaign_started' });
  });
});
