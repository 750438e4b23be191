import sumBy from 'lodash/sumBy.js';

import { formatMoney, formatNumber } from '../format';
import type { ReceiptLine } from './schemas';

type LineAmount = Pick<ReceiptLine, 'kind' | 'amountCents'>;

/** What was paid for goods, which is what earns points. */
export function getGoodsCents(lines: readonly LineAmount[]): number {
  return sumBy(lines, line => (line.kind === 'deposit' ? 0 : line.amountCents));
}

/** A discount line saves its whole amount, and a refund takes its saving back. */
export function getLineSavedCents(line: LineAmount & { savedCents?: number | null }): number {
  if (line.kind === 'discount') {
    return -line.amountCents;
  }
  const savedCents = line.savedCents ?? 0;
  return line.amountCents < 0 ? -Math.abs(savedCents) : savedCents;
}

/** For example "1.240 kg × €3.99" or "2 × €1.49". Empty for one piece without a unit price. */
export function formatLineQuantity(
  { qty, unit, unitCents }: Pick<ReceiptLine, 'qty' | 'unit' | 'unitCents'>,
  currency: string,
): string {
  const isCounted = unit === null || unit === 'each';
  const figure = unit === 'kg' ? qty.toFixed(3) : formatNumber(qty);
  const quantity = isCounted ? figure : `${figure} ${unit}`;
  if (unitCents !== null) {
    return `${quantity} × ${formatMoney(unitCents, currency)}`;
  }
  if (isCounted) {
    return qty === 1 ? '' : `× ${quantity}`;
  }
  return quantity;
}
