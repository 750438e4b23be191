import { describe, expect, test } from 'vitest';

import { parseDate, parseMonths } from './cells';
import { createCodeResolver } from './codes';
import { parseCents } from './numbers';

describe('parseCents', () => {
  test.each([
    ['4,20', 420],
    ['4.2', 420],
    ['4', 400],
    ['4,20 €', 420],
    ['€4.20', 420],
    ['EUR 4.2000', 420],
    ['19.99', 1999],
    ['1 234,50', 123_450],
    ['1.234,50', 123_450],
    ['1,234.50', 123_450],
  ])('parses %s as %i cents', (text, expected) => {
    expect(parseCents(text, 'EUR')).toBe(expected);
  });

  test.each([
    ['4,204', 'is ambiguous'],
    ['4.200 €', 'is ambiguous'],
    ['0,204', 'more than two decimals'],
    ['£4.20', 'isn’t an amount in EUR'],
    ['1,234,50', 'isn’t an amount'],
  ])('rejects %s', (text, message) => {
    expect(() => parseCents(text, 'EUR')).toThrow(message);
  });
});

describe('parseDate', () => {
  test.each([
    '2027-01-04',
    '2027/01/04',
    '20270104',
    '2027-01-04 00:00:00',
    '04/01/2027',
    '4.1.2027',
    '04/01/27',
    '4-Jan-27',
    'January 4, 2027',
  ])('parses %s as 4 January 2027', text => {
    expect(parseDate(text)).toBe('2027-01-04');
  });

  test.each(['01/31/2027', '29/02/2027', '46391', '04/01'])('rejects %s', text => {
    expect(() => parseDate(text)).toThrow('isn’t a date');
  });
});

test('a range of months wraps past December', () => {
  expect(parseMonths('11-2, 6')).toEqual([1, 2, 6, 11, 12]);
});

describe('createCodeResolver', () => {
  const resolveCode = createCodeResolver(['000123', '045', '45', '07', '007']);
  const resolveCsvCode = (text: string) =>
    resolveCode({ text, isStoredAsText: false, mayHideLeadingZeros: false });

  test('restores the leading zeros of a known code', () => {
    expect(resolveCsvCode('123')).toBe('000123');
  });

  test('prefers an exact match', () => {
    expect(resolveCsvCode('45')).toBe('45');
  });

  test('rejects a code that matches two known codes', () => {
    expect(() => resolveCsvCode('7')).toThrow('07 or 007');
  });

  test('rejects a barcode in scientific notation', () => {
    expect(() => resolveCsvCode('3,01762E+12')).toThrow('shortened');
  });
});
