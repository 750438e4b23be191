import { expect, test } from 'vitest';

import { formatHours, parseHours } from './hours';

test('parses a lunch break and a range past midnight', () => {
  expect(parseHours('Mo 09:00-12:30,14:30-19:30; Fr 18:00-01:00')).toEqual([
    { day: 1, open: '09:00', close: '12:30' },
    { day: 1, open: '14:30', close: '19:30' },
    { day: 5, open: '18:00', close: '01:00' },
  ]);
});

test.each([
  ['Sat to Mon: 9.30 – 19.00', 'Mo,Sa,Su 09:30-19:00'],
  ['Lundi 9h à 12h30 et 14h-19h\nMardi : fermé', 'Mo 09:00-12:30,14:00-19:00'],
  ['Mo-We 09:00-19:00; Tu off', 'Mo,We 09:00-19:00'],
  ['Mo-Tu 09:00-19:00; Tu 09:00-13:00', 'Mo 09:00-19:00; Tu 09:00-13:00'],
  ['Mo-Tu 09:00-12:00, Tu 14:00-19:00', 'Mo 09:00-12:00; Tu 09:00-12:00,14:00-19:00'],
  ['24/7', 'Mo,Tu,We,Th,Fr,Sa,Su 00:00-00:00'],
])('parses %j', (text, expected) => {
  expect(formatHours(parseHours(text))).toBe(expected);
});

test.each([
  ['Mo 09:00-19:00; PH off', '“ph off” can’t be read'],
  ['Mo 09:00-25:00', 'can’t be read'],
  ['Mo 9:00-5:00pm', 'can’t be read'],
  ['Th-Su', 'can’t be read'],
  ['Mo 09:00-12:00; Mo 14:00-19:00', 'could add to a day’s earlier times or replace them'],
])('rejects %j', (text, message) => {
  expect(() => parseHours(text)).toThrow(message);
});
