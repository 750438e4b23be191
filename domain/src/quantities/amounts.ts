import round from 'lodash/round.js';

import { findUnit } from './units';

/** `unit` is null for a plain count. An unknown unit is kept, and adds only to itself. */
export interface Amount {
  qty: number;
  unit: string | null;
}

/** Enough to write one gram in kilograms. */
const MAX_DECIMALS = 3;
const SMALLEST_ROUNDED_QTY = 0.1;
/** Rounding to one decimal may change an amount by this fraction before a smaller unit is used. */
const ROUNDING_TOLERANCE = 0.01;
const LARGE_UNIT_FACTOR = 1000;
const largeUnitsByBaseUnit = new Map<string | null, string>([
  ['g', 'kg'],
  ['ml', 'l'],
]);

/** Converts to the smallest unit of its kind: g, ml or tsp. */
function convertToBaseUnit({ qty, unit }: Amount): Amount {
  const knownUnit = findUnit(unit);
  if (knownUnit?.base) {
    return { qty: qty * knownUnit.base.factor, unit: knownUnit.base.symbol };
  }
  return { qty, unit: knownUnit?.symbol ?? unit };
}

/** Rounds to one decimal, never to zero. 0.0417 kg, which that would spoil, becomes 41.7 g. */
export function roundAmount(amount: Amount): Amount {
  const roundingError = Math.abs(round(amount.qty, 1) - amount.qty);
  const { qty, unit } =
    roundingError > amount.qty * ROUNDING_TOLERANCE ? convertToBaseUnit(amount) : amount;
  return { qty: Math.max(round(qty, 1), SMALLEST_ROUNDED_QTY), unit };
}

/** Returns null when the units do not convert to each other. */
export function addAmounts(first: Amount, second: Amount): Amount | null {
  const firstBase = convertToBaseUnit(first);
  const secondBase = convertToBaseUnit(second);
  if (firstBase.unit !== secondBase.unit) {
    return null;
  }
  const baseQty = firstBase.qty + secondBase.qty;
  const largeUnit = largeUnitsByBaseUnit.get(firstBase.unit);
  if (largeUnit && baseQty >= LARGE_UNIT_FACTOR) {
    return { qty: baseQty / LARGE_UNIT_FACTOR, unit: largeUnit };
  }
  return first.unit === second.unit
    ? { qty: first.qty + second.qty, unit: first.unit }
    : { qty: baseQty, unit: firstBase.unit };
}

/** For example "1.5 kg", "2 cloves" or "6". */
export function formatAmount({ qty, unit }: Amount): string {
  const knownUnit = findUnit(unit);
  const pluralSymbol = qty > 1 ? knownUnit?.plural : undefined;
  const symbol = pluralSymbol ?? knownUnit?.displaySymbol ?? knownUnit?.symbol ?? unit ?? '';
  return `${round(qty, MAX_DECIMALS)} ${symbol}`.trim();
}
