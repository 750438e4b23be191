import { expect, it } from 'vitest';

import { getOpeningStatus, listLaterExceptions, listWeekHours } from './openingHours';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const schedule = {
  timeZone: 'Europe/Paris',
  exceptions: [],
  hours: WEEKDAYS.flatMap(day => [
    { day, open: '14:30', close: '19:30' },
    { day, open: '09:00', close: '12:30' },
  ]),
};

it('is open from the opening minute', () => {
  expect(getOpeningStatus(schedule, '2027-01-08T09:00:00+01:00')).toEqual({
    kind: 'open',
    closesAt: '12:30',
  });
});

it('gives the afternoon opening during a lunch break', () => {
  expect(getOpeningStatus(schedule, '2027-01-08T13:00:00+01:00')).toEqual({
    kind: 'opensLater',
    opensAt: '14:30',
  });
});

it('is closed from the closing minute', () => {
  expect(getOpeningStatus(schedule, '2027-01-08T19:30:00+01:00')).toEqual({
    kind: 'closedToday',
    nextOpening: { date: '2027-01-09', time: '09:00' },
  });
});

it("keeps Friday's overnight range open on Saturday in the store's zone", () => {
  const nightMarket = { ...schedule, hours: [{ day: 5, open: '18:00', close: '01:00' }] };

  expect(getOpeningStatus(nightMarket, '2027-01-08T18:30:00-05:00')).toEqual({
    kind: 'open',
    closesAt: '01:00',
  });
});

it('skips consecutive dated closures to find the next opening', () => {
  const exceptions = ['2027-12-25', '2027-12-26'].map(date => ({ date, label: '', ranges: [] }));

  expect(getOpeningStatus({ ...schedule, exceptions }, '2027-12-25T10:00:00+01:00')).toEqual({
    kind: 'closedToday',
    nextOpening: { date: '2027-12-27', time: '09:00' },
  });
});

it('has no next opening for a store without hours', () => {
  expect(getOpeningStatus({ ...schedule, hours: [] }, '2027-01-08T10:00:00+01:00')).toEqual({
    kind: 'closedToday',
    nextOpening: null,
  });
});

it("replaces a day's hours in the week with its dated exception", () => {
  const exceptions = [{ date: '2027-12-25', label: 'Christmas Day', ranges: [] }];

  const week = listWeekHours({ ...schedule, exceptions }, '2027-12-24');

  expect(week.map(day => day.ranges.length)).toEqual([2, 0, 2, 2, 2, 2, 2]);
  expect(week[1].exceptionLabel).toBe('Christmas Day');
});

it('lists only the exceptions after the week, in date order', () => {
  const dates = ['2028-05-01', '2027-11-11', '2027-12-31', '2027-12-30'];
  const exceptions = dates.map(date => ({ date, label: '', ranges: [] }));

  const days = listLaterExceptions({ ...schedule, exceptions }, '2027-12-24');

  expect(days.map(day => day.date)).toEqual(['2027-12-31', '2028-05-01']);
});

it('gives a 24-hour store no closing time', () => {
  const hours = [1, 2, 3, 4, 5, 6, 7].map(day => ({ day, open: '00:00', close: '00:00' }));

  const status = getOpeningStatus({ hours, exceptions: [], timeZone: 'UTC' }, '2027-01-06T22:00Z');

  expect(status).toEqual({ kind: 'open', closesAt: null });
});
