import { getImageSet } from '@punnet/domain/media';
import type { ProductSummary } from '@punnet/domain/products';

/** The columns that `mapProductSummary` reads, for a query that joins the product table. */
export const PRODUCT_SUMMARY_COLUMNS = [
  'product.id as productId',
  'product.name',
  'product.department',
  'product.origin',
  'product.unit',
  'product.imageKey',
] as const;

type ProductSummaryRow = Omit<ProductSummary, 'id' | 'image'> & { productId: string };

export function mapProductSummary(row: ProductSummaryRow): ProductSummary {
  const { productId, name, department, origin, unit, imageKey } = row;
  return { id: productId, name, department, origin, unit, imageKey, image: getImageSet(imageKey) };
}
