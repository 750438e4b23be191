import { beforeEach, expect, it } from 'vitest';

import { createTestMember, type TestMember } from '../../test/factories';
import { createTestReward } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';
import { updateMember } from '../members/members';

const server = await setUpTestServer();
let member: TestMember;

beforeEach(async () => {
  member = await createTestMember(server);
  await createTestReward(server, member, { expiresOn: '2027-01-31' });
});

/** Returns every message sent so far. */
async function runTasksAt(timestamp: string) {
  server.clock.set(timestamp);
  await server.scheduler.runDueTasks();
  await server.waitForJobs();
  return server.inbox.listMessages();
}

it('reminds once, at 09:00 three days before the last day', async () => {
  expect(await runTasksAt('2027-01-28T07:59:00Z')).toEqual([]);
  expect(await runTasksAt('2027-01-28T08:00:00Z')).toMatchObject([
    { to: member.email, text: expect.stringContaining('Until 31 January') },
  ]);
  expect(await runTasksAt('2027-01-29T08:00:00Z')).toHaveLength(1);
});

it('lists rewards that expire together in one message', async () => {
  await createTestReward(server, member, { title: 'A baguette', expiresOn: '2027-01-31' });

  const messages = await runTasksAt('2027-01-28T08:00:00Z');

  expect(messages).toHaveLength(1);
  expect(messages[0].text).toContain('A baguette');
  expect(messages[0].text).toContain('€2 voucher');
});

it('names the store at which a prize waits', async () => {
  await createTestReward(server, member, { storeName: 'Croix-Rousse', expiresOn: '2027-01-31' });

  const [message] = await runTasksAt('2027-01-28T08:00:00Z');

  expect(message.text).toContain('Collect it at Croix-Rousse');
});

it('catches up after downtime while the reward is valid', async () => {
  expect(await runTasksAt('2027-01-31T12:00:00Z')).toHaveLength(1);
});

it('sends nothing for an expired reward', async () => {
  expect(await runTasksAt('2027-02-01T12:00:00Z')).toEqual([]);
});

it('sends nothing for a spent reward', async () => {
  await server.db.updateTable('reward').set({ usedAt: server.clock.now() }).execute();

  expect(await runTasksAt('2027-01-28T08:00:00Z')).toEqual([]);
});

it('sends nothing to a member who turned the topic off', async () => {
  await updateMember(server.db, member.memberId, { notifyRewards: false });

  expect(await runTasksAt('2027-01-28T08:00:00Z')).toEqual([]);
});
