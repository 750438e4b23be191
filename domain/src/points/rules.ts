import { formatMoney, formatNumber } from '../format';

/** For example "+42" or "−500". */
export function formatPointsChange(points: number): string {
  return `${points > 0 ? '+' : ''}${formatNumber(points)}`;
}

/** Leaves out the cents of a whole amount, as in "€5 voucher". */
export function formatFaceValue(cents: number, currency: string): string {
  return formatMoney(cents, currency).replace(/\.00$/, '');
}
