import { officeGiftRoutes as routes } from '@punnet/domain/office';
import { rewardRoutes } from '@punnet/domain/rewards';
import { beforeEach, expect, it } from 'vitest';

import { createTestMember } from '../../test/factories';
import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const CAMPAIGN = {
  name: 'Epiphany gift',
  trigger: 'date',
  isActive: true,
  startsOn: '2027-01-06',
  endsOn: null,
  rewardTitle: 'A slice of galette',
  rewardKind: 'gift',
  valueCents: null,
  imageKey: null,
  validityDays: 7,
};

const server = await setUpTestServer();
let editor, member, params;

beforeEach(async () => {
  editor = await createTestStaff(server);
  member = await createTestMember(server);
  params = { id: (await editor.call(routes.create, { body: CAMPAIGN })).body.id };
});

it('delivers the gift of a new campaign', async () => {
  await server.scheduler.runDueTasks();

  const { body } = await member.call(rewardRoutes.listRewards);
  expect(body.items).toMatchObject([{ title: CAMPAIGN.rewardTitle }]);
});

it('delivers nothing for a deactivated campaign', async () => {
  await editor.call(routes.update, { params, body: { ...CAMPAIGN, isActive: false } });

  await server.scheduler.runDueTasks();

  expect((await member.call(rewardRoutes.listRewards)).body.items).toEqual([]);
});

it('keeps the version of a campaign while it delivers', async () => {
  const { version } = (await editor.call(routes.get, { params })).body;

  await server.scheduler.runDueTasks();

  expect((await editor.call(routes.get, { params })).body.version).toBe(version);
});

it('deletes a campaign without deliveries', async () => {
  await editor.call(routes.delete, { params });

  expect((await editor.call(routes.list)).body.items).toEqual([]);
});

it('keeps a campaign with deliveries', async () => {
  await server.scheduler.runDueTasks();

  expect((await editor.call(routes.delete, { params })).body.code).toBe('campaign_started');
});

it('refuses a new date for a dated campaign with deliveries', async () => {
  await server.scheduler.runDueTasks();
  const body = { ...CAMPAIGN, startsOn: '2028-01-06' };

  const response = await editor.call(routes.update, { params, body });

  expect(response.body).toMatchObject({ code: 'campaign_started', field: 'startsOn' });
});
