import type { Product } from '@punnet/domain/products';
import type { Reward } from '@punnet/domain/rewards';
import type { TillLine } from '@punnet/domain/till';

/** Prices a product as a till does. `qty` is in kilograms for a product that is weighed. */
export function buildProductLine(
  product: Pick<Product, 'code' | 'name' | 'unit' | 'priceCents'>,
  qty: number,
  memberPriceCents = product.priceCents,
): TillLine {
  const amountCents = Math.round(qty * memberPriceCents);
  return {
    kind: 'item',
    code: product.code,
    label: product.name.toUpperCase(),
    qty,
    unit: product.unit === 'kg' ? 'kg' : 'each',
    unitCents: product.priceCents,
    savedCents: Math.round(qty * product.priceCents) - amountCents,
    amountCents,
  };
}

/** A gift is a free item, and any other reward takes its value off the sale. */
export function buildRewardLine({ kind, title, valueCents }: Reward): TillLine {
  return kind === 'gift' || valueCents === null
    ? { kind: 'item', label: title, qty: 1, amountCents: 0 }
    : { kind: 'discount', label: title, qty: 1, amountCents: -valueCents };
}
