import type { ProductSummary } from '@punnet/domain/products';
import type { TFunction } from 'i18next';

export function formatUnit(unit: string, t: TFunction): string {
  switch (unit) {
    case 'kg':
      return t('common.perKg');
    case 'each':
      return t('common.each');
    default:
      return unit;
  }
}

/** For example "Corsica · per kg". */
export function formatOriginAndUnit(product: ProductSummary, t: TFunction): string {
  return [product.origin, formatUnit(product.unit, t)].filter(Boolean).join(' · ');
}
