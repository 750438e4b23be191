import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

import { type Instant, moment } from '../calendar';

const LOCALE = 'en-GB';

const datePatterns = {
  weekday: 'dddd',
  dayMonth: 'D MMMM',
  weekdayDayMonth: 'dddd D MMMM',
  dayMonthYear: 'D MMMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  time: 'HH:mm',
  weekdayDayMonthTime: 'dddd D MMMM, HH:mm',
  dayMonthYearTime: 'D MMMM YYYY, HH:mm',
} as const;

export type DateStyle = keyof typeof datePatterns;

const getNumberFormat = once(() => new Intl.NumberFormat(LOCALE));
const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat(LOCALE, { style: 'currency', currency }),
);

function replaceHyphenWithMinus(text: string): string {
  return text.replace('-', '−');
}

export function formatNumber(value: number): string {
  // The first use of Intl is slow, and the points on the card must not wait for it.
  const hasSeparator = !Number.isInteger(value) || Math.abs(value) >= 1000;
  return replaceHyphenWithMinus(hasSeparator ? getNumberFormat().format(value) : String(value));
}

export function formatMoney(cents: number, currency: string): string {
  return replaceHyphenWithMinus(getCurrencyFormat(currency).format(cents / 100));
}

/** Formats a `YYYY-MM-DD` date, which has no time zone. */
export function formatDate(date: string, style: DateStyle): string {
  return moment.utc(date).format(datePatterns[style]);
}

export function formatInstant(instant: Instant, style: DateStyle, timeZone: string): string {
  return moment.tz(instant, timeZone).format(datePatterns[style]);
}
