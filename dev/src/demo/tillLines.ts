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

/** A reward takes at most `dueCents` off a sale, and a gift takes nothing off. */
export function buildRewardLine(reward: Reward, dueCents: number): TillLine {
  const valueCents = reward.kind === 'gift' ? 0 : (reward.valueCents ?? 0);
  return {
    kind: 'discount',
    label: reward.title,
    qty: 1,
    amountCents: 0 - Math.min(valueCents, dueCents),
  };
}
