import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { expect, it } from 'vitest';

import { generateCrates } from './crates';
import { gameSettingsInputSchema } from './inputSchemas';
import { getGameAvailability, getGameStatusOn } from './rules';

const terms = { winOneIn: 5, voucherValueCents: 200, voucherValidityDays: 14 };

it.each([
  [true, [3]],
  [false, []],
])('lays out nine crates that agree with isWin %s', (isWin, expectedMatchSizes) => {
  for (const crates of times(500, () => generateCrates(isWin))) {
    expect(crates).toHaveLength(9);
    expect(Object.values(countBy(crates)).filter(count => count > 2)).toEqual(expectedMatchSizes);
  }
});

it('renews a saved status on the next day', () => {
  const status = { terms, date: '2027-01-06', playsLeft: 0, hasVouchersLeft: false };

  expect(getGameAvailability(getGameStatusOn(status, '2027-01-06'))).toBe('limitReached');
  expect(getGameAvailability(getGameStatusOn(status, '2027-01-07'))).toBe('open');
});

it('refuses a budget below the value of one voucher', () => {
  const settings = { ...terms, isEnabled: true, dailyBudgetCents: 199 };

  expect(gameSettingsInputSchema.safeParse(settings).error?.issues).toMatchObject([
    { path: ['dailyBudgetCents'] },
  ]);
});
