import { addAmounts, type Amount, formatAmount } from './amounts';
import { findUnit } from './units';

const PART_SEPARATOR = ' + ';
/** A comma before three digits could group thousands, so "1,500 g" is left as it was typed. */
const NUMBER = String.raw`\d{1,6}(?:\.\d{1,3}|,\d{1,2})?`;
const AMOUNT_PATTERN = new RegExp(String.raw`^(${NUMBER})\s*([a-zà-ÿ]+)?$`, 'i');
const LEADING_MEASURE_PATTERN = new RegExp(
  String.raw`^(${NUMBER})\s*([a-z]+)\s+(?:of\s+)?(.+)$`,
  'i',
);
const LEADING_MULTIPLIER_PATTERN = /^([1-9]\d?)\s*[x×]\s+(.+)$/i;
const LEADING_COUNT_PATTERN = /^([1-9]\d?)\s+([a-zà-ÿœ].*)$/i;

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseAmount(text: string): Amount | null {
  const [, number, unit = null] = AMOUNT_PATTERN.exec(text) ?? [];
  return number ? { qty: parseNumber(number), unit } : null;
}

function addPart(parts: string[], addedPart: string): string[] {
  const addedAmount = parseAmount(addedPart);
  for (const [index, part] of parts.entries()) {
    const amount = parseAmount(part);
    const sum = amount && addedAmount && addAmounts(amount, addedAmount);
    if (sum) {
      return [...parts.slice(0, index), formatAmount(sum), ...parts.slice(index + 1)];
    }
  }
  return [...parts, addedPart];
}

/** Adds where the units allow ("1.5 kg"), and otherwise keeps both amounts ("2 + 200 g"). */
export function addQuantities(first: string | null, second: string | null): string | null {
  if (!first || !second) {
    return first || second;
  }
  return second
    .split(PART_SEPARATOR)
    .reduce(addPart, first.split(PART_SEPARATOR))
    .join(PART_SEPARATOR);
}

/** Splits "500g of flour" into "500 g" and "flour". */
export function splitLeadingQuantity(input: string): { text: string; qty: string | null } {
  const [, number, unit, measuredText] = LEADING_MEASURE_PATTERN.exec(input) ?? [];
  if (number && unit && measuredText && findUnit(unit)) {
    return { text: measuredText, qty: formatAmount({ qty: parseNumber(number), unit }) };
  }
  const [, count, countedText] =
    LEADING_MULTIPLIER_PATTERN.exec(input) ?? LEADING_COUNT_PATTERN.exec(input) ?? [];
  return count && countedText ? { text: countedText, qty: count } : { text: input, qty: null };
}
