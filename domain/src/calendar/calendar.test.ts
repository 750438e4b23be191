import { describe, expect, it } from 'vitest';

import { getInstantAt, getLocalDate, getWeekStart } from './calendar';

describe('getLocalDate', () => {
  it.each([
    ['2027-03-28T21:59:59Z', '2027-03-28'],
    ['2027-03-28T22:00:00Z', '2027-03-29'],
    ['2027-10-31T22:59:59Z', '2027-10-31'],
    ['2027-10-31T23:00:00Z', '2027-11-01'],
  ])('maps %s to %s in Paris after a daylight-saving change', (instant, expectedDate) => {
    expect(getLocalDate(instant, 'Europe/Paris')).toBe(expectedDate);
  });
});

describe('getInstantAt', () => {
  // When this fails, update moment-timezone: its ten years of data are running out.
  it('applies daylight saving two years from now', () => {
    const year = new Date().getFullYear() + 2;

    expect(getInstantAt(`${year}-07-01`, '12:00', 'Europe/Paris')).toEqual(
      new Date(`${year}-07-01T10:00:00Z`),
    );
  });
});

describe('getWeekStart', () => {
  it('counts Sunday as the last day of the week', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });
});
