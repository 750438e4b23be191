import sumBy from 'lodash/sumBy.js';

import type { BasketItem, Contest } from './schemas';

export type BasketLimits = Pick<Contest, 'slotCount' | 'valueLimitCents'>;
type Portion = Pick<BasketItem, 'portionValueCents'>;

export function getBasketValueCents(basket: readonly Portion[]): number {
  return sumBy(basket, item => item.portionValueCents);
}

export function findExceededLimit(
  basket: readonly Portion[],
  limits: BasketLimits,
): 'slots' | 'value' | undefined {
  if (basket.length > limits.slotCount) {
    return 'slots';
  }
  return getBasketValueCents(basket) > limits.valueLimitCents ? 'value' : undefined;
}
