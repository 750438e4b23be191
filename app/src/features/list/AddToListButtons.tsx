import type { ProductSummary } from '@punnet/domain/products';
import type { ReactNode } from 'react';

interface AddToListProps {
  product: Pick<ProductSummary, 'id' | 'name'>;
}

export function AddToListIconButton(_props: AddToListProps): ReactNode {
  return null;
}

export function AddToListButton(_props: AddToListProps): ReactNode {
  return null;
}
