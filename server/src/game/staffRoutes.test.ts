import { officeGameRoutes as routes, STALE_VERSION } from '@punnet/domain/office';
import { beforeEach, expect, it } from 'vitest';

import { createTestStaff } from '../../test/staffFactories';
import { setUpTestServer } from '../../test/testServer';

const SETTINGS = {
  isEnabled: true,
  winOneIn: 20,
  voucherValueCents: 200,
  voucherValidityDays: 14,
  dailyBudgetCents: 5000,
};

const server = await setUpTestServer();
let editor;

beforeEach(async () => {
  editor = await createTestStaff(server);
});

it('has no settings in a new chain', async () => {
  expect((await editor.call(routes.get)).body).toMatchObject({ settings: null, days: [] });
});

it('saves the settings', async () => {
  await editor.call(routes.update, { body: SETTINGS });

  expect((await editor.call(routes.get)).body.settings).toEqual(SETTINGS);
});

it('refuses to overwrite the settings that another editor has saved since', async () => {
  const { version } = (await editor.call(routes.get)).body;
  await editor.call(routes.update, { query: { version }, body: SETTINGS });

  const response = await editor.call(routes.update, {
    query: { version },
    body: { ...SETTINGS, winOneIn: 5 },
  });

  expect(response.body.code).toBe(STALE_VERSION);
  expect((await editor.call(routes.get)).body.settings).toEqual(SETTINGS);
});

it('logs the new odds and budget', async () => {
  await editor.call(routes.update, { body: SETTINGS });

  expect(await server.db.selectFrom('staffChange').select('summary').execute()).toEqual([
    { summary: 'Set the game to give €2.00 in 1 play of 20, up to €50.00 a day' },
  ]);
});

it('refuses a budget below one voucher', async () => {
  const response = await editor.call(routes.update, {
    body: { ...SETTINGS, dailyBudgetCents: 199 },
  });

  expect(response.body.field).toBe('dailyBudgetCents');
});
