import sortBy from 'lodash/sortBy.js';

import { addDays } from '../calendar';
import type { BoughtProduct } from './schemas';

export type Perishable = BoughtProduct & { bestBy: string };

export function getBestByDate(purchasedOn: string, shelfLifeDays: number | null): string | null {
  return shelfLifeDays === null ? null : addDays(purchasedOn, shelfLifeDays);
}

function listUnspoiled(products: readonly BoughtProduct[], today: string): BoughtProduct[] {
  return sortBy(
    products.filter(({ bestBy }) => bestBy === null || bestBy >= today),
    'bestBy',
  );
}

/** What is not past its time, used or frozen. The first to spoil comes first, non-perishables last. */
export function listEdibleProducts(
  products: readonly BoughtProduct[],
  today: string,
): BoughtProduct[] {
  return listUnspoiled(products, today).filter(({ state }) => state === 'unused');
}

/** The perishables that are not past their time, in every state. The first to spoil comes first. */
export function listPerishables(products: readonly BoughtProduct[], today: string): Perishable[] {
  return listUnspoiled(products, today).filter(
    (product): product is Perishable => product.bestBy !== null,
  );
}
