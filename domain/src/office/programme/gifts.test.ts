import { expect, it } from 'vitest';

import { getCampaignStatus } from './gifts';

const TODAY = '2027-01-06';
const CAMPAIGN = {
  trigger: 'anniversary',
  isActive: true,
  startsOn: '2027-01-01',
  endsOn: null,
} as const;

it.each([
  [{}, 'running'],
  [{ endsOn: TODAY }, 'running'],
  [{ startsOn: '2027-01-07' }, 'scheduled'],
  [{ isActive: false }, 'paused'],
  [{ endsOn: '2027-01-05' }, 'ended'],
  [{ trigger: 'date' }, 'ended'],
] as const)('gives a campaign with %o the status %s', (overrides, expected) => {
  expect(getCampaignStatus({ ...CAMPAIGN, ...overrides }, TODAY)).toBe(expected);
});
