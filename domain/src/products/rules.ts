import { createSearchMatcher, memoizeSearchText } from '../search';
import type { Department, Product, ProductSummary } from './schemas';

export interface ProductFilter {
  department?: Department;
  q?: string;
}

/** False for a product that has no season. */
export function isInSeason(product: Pick<Product, 'seasonMonths'>, month: number): boolean {
  return product.seasonMonths.includes(month);
}

const getSearchText = memoizeSearchText(({ name, origin }: ProductSummary) => `${name} ${origin}`);

export function filterProducts<Item extends ProductSummary>(
  products: readonly Item[],
  { department, q }: ProductFilter,
): Item[] {
  const matchesQuery = createSearchMatcher(q ?? '');
  return products
    .filter(product => !department || product.department === department)
    .filter(product => !q || matchesQuery(getSearchText(product)));
}
