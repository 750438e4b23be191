import escapeRegExp from 'lodash/escapeRegExp.js';
import memoize from 'lodash/memoize.js';

import { formatMoney } from '../format';
import { CellError } from './cellError';

const DECIMAL_PATTERN = /^[+-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/i;
// No exponent, since scientific notation rounds a price.
const AMOUNT_PATTERN = /^[+-]?(\d+|\d*[.,]\d+)$/;
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
// The decimal separator must differ from the thousands separator.
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const FRACTIONAL_CENTS_PATTERN = /[.,]\d{2}0*[1-9]/;

/** Matches the currency's code or symbol before or after an amount. */
const getCurrencyPattern = memoize((currency: string) => {
  const symbol = formatMoney(0, currency).replace(/[\w\s.]/g, '') || currency;
  const mark = `(?:${currency}|${escapeRegExp(symbol)})`;
  return new RegExp(`^${mark} ?| ?${mark}$`, 'i');
});

function removeThousandsSeparators(text: string): string {
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    throw new CellError(
      text,
      'is ambiguous: it may have three decimals or a thousands separator. Use no thousands separator and at most two decimals.',
    );
  }
  const separator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  return separator ? text.split(separator).join('') : text;
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimal(text: string): number {
  const number = text.replace('−', '-');
  if (!DECIMAL_PATTERN.test(number)) {
    throw new CellError(text, 'isn’t a number.');
  }
  return Number(number.replace(',', '.'));
}

export function parseCount(text: string): number {
  return parseDecimal(removeThousandsSeparators(text));
}

export function parseCents(text: string, currency: string): number {
  const amount = removeThousandsSeparators(text.replace(getCurrencyPattern(currency), ''));
  if (!AMOUNT_PATTERN.test(amount)) {
    throw new CellError(text, `isn’t an amount in ${currency}. Write it like 4.20 or 4,20.`);
  }
  if (FRACTIONAL_CENTS_PATTERN.test(amount)) {
    throw new CellError(text, 'has more than two decimals. Round it to the cent.');
  }
  return Math.round(parseDecimal(amount) * 100);
}

export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}
