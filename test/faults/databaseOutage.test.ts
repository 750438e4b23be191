import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { cardRoutes } from '@punnet/domain/card';
import { createTestMember } from '@punnet/server/test/factories';
import { setUpTestServer } from '@punnet/server/test/testServer';
import { expect, it } from 'vitest';

import { setUpDatabaseFaults } from './databaseFaults';

const server = await setUpTestServer();
const { runDuringOutage } = await setUpDatabaseFaults(server.context.settings.databaseUrl);

it('answers a member with 503, not with the 401 that would sign them out', async () => {
  const member = await createTestMember(server);

  const response = await runDuringOutage(() => member.call(cardRoutes.getCard));

  expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
});

it('keeps a worker running when its job ends during an outage', async () => {
  const { jobs } = server.context;
  const job = { name: 'slow-job' };
  const events = new EventEmitter();
  const startedIds = [];
  await jobs.startWorker(job.name, async id => {
    startedIds.push(id);
    await once(events, 'finish');
  });
  await jobs.enqueue(server.db, job, [randomUUID()]);
  await expect.poll(() => startedIds).toHaveLength(1);

  await runDuringOutage(async () => {
    events.emit('finish');
    await expect.poll(() => server.logLines.join()).toContain(`"job":"${job.name}"`);
  });
  await jobs.enqueue(server.db, job, [randomUUID()]);

  await expect.poll(() => startedIds).toHaveLength(2);
  events.emit('finish');
});
