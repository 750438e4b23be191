import { createSearchMatcher, normalizeSearchText } from '../search';
import type { Department, Product, ProductSummary } from './schemas';

export interface ProductFilter {
  department?: Department;
  q?: string;
}

/** False for a product that has no season. */
export function isInSeason(product: Pick<Product, 'seasonMonths'>, month: number): boolean {
  return product.seasonMonths.includes(month);
}

export function filterProducts<Item extends ProductSummary>(
  products: readonly Item[],
  { department, q }: ProductFilter,
): Item[] {
  const matchesQuery = createSearchMatcher(q ?? '');
  return products
    .filter(product => !department || product.department === department)
    .filter(
      product => !q || matchesQuery(normalizeSearchText(`${product.name} ${product.origin}`)),
    );
}
