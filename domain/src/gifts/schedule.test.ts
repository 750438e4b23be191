import { expect, it } from 'vitest';

import { findUpcomingGift } from './schedule';

it.each([
  ['2026-03-14', '2027-01-06', '2027-03-14'],
  ['2027-01-06', '2027-01-06', '2028-01-06'],
  ['2026-01-06', '2027-01-06', '2028-01-06'],
  ['2024-02-29', '2027-01-06', '2027-02-28'],
  ['2024-02-29', '2027-03-01', '2028-02-29'],
])('puts the anniversary of %s, seen on %s, on %s', (joinedOn, today, date) => {
  const schedule = { trigger: 'anniversary', startsOn: '2026-01-01', endsOn: null } as const;

  expect(findUpcomingGift(schedule, { joinedOn, hasPurchased: true }, today)).toEqual({ date });
});

it.each([
  ['an anniversary after the last day', 'anniversary', '2027-01-01', '2027-03-13'],
  ['a date over 30 days away', 'date', '2027-02-06', null],
  ['a first purchase gift that has not started', 'firstPurchase', '2027-01-07', null],
] as const)('does not announce %s', (_description, trigger, startsOn, endsOn) => {
  const membership = { joinedOn: '2026-03-14', hasPurchased: false };

  expect(findUpcomingGift({ trigger, startsOn, endsOn }, membership, '2027-01-06')).toBeUndefined();
});
