import { privacyRoutes } from '@punnet/domain/privacy';
import { sql } from 'kysely';
import { beforeEach, expect, it, vi } from 'vitest';

import { createTestMember, createTestOffer, createTestStore } from '../../test/factories';
import { setUpTestServer } from '../../test/testServer';
import { updateMember } from './members';
import { queueOffersMail } from './offersMail';

const server = await setUpTestServer();
let store;

beforeEach(async () => {
  store = await createTestStore(server);
  await createTestOffer(server, { title: 'Leeks & <chard>' });
  server.clock.set('2027-01-04T08:00:00+01:00');
});

async function createSubscriber(update = {}) {
  const member = await createTestMember(server, { marketingConsent: true });
  await updateMember(server.db, member.memberId, { favouriteStoreId: store.id, ...update });
  return member;
}

async function deliverDueMail() {
  await queueOffersMail(server.context);
  await server.waitForJobs();
  return server.inbox.listMessages();
}

it("mails the offers of the member's store only", async () => {
  const { email } = await createSubscriber();
  const otherStore = await createTestStore(server);
  await createTestOffer(server, { title: 'Oysters', storeIds: [otherStore.id] });

  const [message] = await deliverDueMail();

  expect(message.to).toBe(email);
  expect(message.text).toContain('Leeks & <chard>: €2.79');
  expect(message.html).toContain('Leeks &amp; &lt;chard&gt;');
  expect(message.text).not.toContain('Oysters');
});

it('carries the unsubscribe link in both parts and in one-click headers', async () => {
  await createSubscriber();

  const [{ text, html, headers }] = await deliverDueMail();

  const [url] = /https:\/\/punnet\.example\.com\/unsubscribe\S+/.exec(text);
  expect(html).toContain(`href="${url}"`);
  expect(headers).toEqual({
    'List-Unsubscribe': `<${url}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  });
});

it("waits for 08:00 on Monday in the chain's zone", async () => {
  await createSubscriber();
  server.clock.set('2027-01-04T07:59:00+01:00');

  expect(await deliverDueMail()).toEqual([]);
});

it('mails once when the task runs concurrently and again later in the week', async () => {
  await createSubscriber();

  await Promise.all([queueOffersMail(server.context), queueOffersMail(server.context)]);
  server.clock.set('2027-01-07T12:00:00+01:00');

  expect(await deliverDueMail()).toHaveLength(1);
});

it('mails again in the next week', async () => {
  await createSubscriber();
  await createTestOffer(server, { validFrom: '2027-01-11', validTo: '2027-01-17' });
  await deliverDueMail();

  server.clock.set('2027-01-11T08:00:00+01:00');

  expect(await deliverDueMail()).toHaveLength(2);
});

it.each([{ marketingConsent: false }, { notifyOffers: false }, { favouriteStoreId: null }])(
  'does not mail a member with %j',
  async update => {
    await createSubscriber(update);

    expect(await deliverDueMail()).toEqual([]);
  },
);

it('does not mail a deleted account', async () => {
  const member = await createSubscriber();
  await member.call(privacyRoutes.deleteAccount);

  expect(await deliverDueMail()).toEqual([]);
});

it('does not mail in a week without offers', async () => {
  await createSubscriber();
  server.clock.set('2027-01-11T08:00:00+01:00');

  expect(await deliverDueMail()).toEqual([]);
});

it('queues a large membership in batches', async () => {
  const now = server.clock.now();
  await sql`
    insert into member (email, first_name, marketing_consent, rules_accepted_at, created_at)
    select number || '@example.com', 'Ana', true, ${now}, ${now} from generate_series(1, 2100) number
  `.execute(server.db);
  const enqueue = vi.spyOn(server.context.jobs, 'enqueue').mockResolvedValue();

  await queueOffersMail(server.context);

  expect(enqueue.mock.calls.map(([, , ids]) => ids.length)).toEqual([1000, 1000, 100]);
});
