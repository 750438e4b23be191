import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { moment } from '../calendar';
import { CellError } from './cellError';

/** Tried in order, after every separator has become a space. */
const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'D M YY',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const MIDNIGHT_PATTERN = /[T ]0?0:00(:00(\.0+)?)?Z?$/;
const MONTH_RANGE_PATTERN = /^0?([1-9]|1[0-2])(?: ?[-–] ?0?([1-9]|1[0-2]))?$/;

/** Returns `YYYY-MM-DD`. A numeric date is ISO or day-first, never month-first. */
export function parseDate(text: string): string {
  const normalizedText = text
    .replace(MIDNIGHT_PATTERN, '')
    .replace(/[\s/.,-]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '');
  const date = moment.utc(normalizedText, DATE_FORMATS, true);
  if (!date.isValid()) {
    throw new CellError(text, 'isn’t a date. Write it like 2027-01-31, or day first: 31/01/2027.');
  }
  return date.format('YYYY-MM-DD');
}

export function parseLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** `kg` and `each` are keywords. Any other unit is free text, such as `1 L bottle`. */
export function parseUnit(text: string): string {
  return /^(kg|each)\.?$/i.exec(text)?.[1]?.toLowerCase() ?? parseLine(text);
}

export function parseBoolean(text: string): boolean {
  if (/^(yes|y|true|1|oui|vrai)$/i.test(text)) {
    return true;
  }
  if (/^(no|n|false|0|non|faux)$/i.test(text)) {
    return false;
  }
  throw new CellError(text, 'isn’t yes or no.');
}

/** The default `separator` leaves commas alone, since addresses and labels contain them. */
export function parseList(text: string, separator = /[|\n]/): string[] {
  const items = text.split(separator).map(item => item.trim());
  return uniq(items.filter(item => item !== ''));
}

export function formatList(items: readonly string[]): string {
  return items.join(' | ');
}

/** From `first` to `last` inclusive, wrapping from `cycleLength` to 1. */
export function expandCyclicRange(first: number, last: number, cycleLength: number): number[] {
  return first <= last
    ? range(first, last + 1)
    : [...range(first, cycleLength + 1), ...range(1, last + 1)];
}

/** `11-2, 6` is November to February, and June. */
export function parseMonths(text: string): number[] {
  const months = parseList(text, /[,;|\n]/).flatMap(item => {
    const [, first, last = first] = MONTH_RANGE_PATTERN.exec(item) ?? [];
    if (!first) {
      throw new CellError(item, 'isn’t a month from 1 to 12, or a range such as 11-2.');
    }
    return expandCyclicRange(Number(first), Number(last), 12);
  });
  return sortBy(uniq(months));
}
