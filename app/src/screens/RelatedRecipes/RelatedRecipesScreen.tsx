import type { ReactNode } from 'react';

import type { ScreenProps } from '../../libs/routes';
import { ProductRecipes } from './ProductRecipes';
import { ReceiptRecipes } from './ReceiptRecipes';

export function RelatedRecipesScreen({ route }: ScreenProps<'RelatedRecipes'>): ReactNode {
  const { params } = route;
  return 'productId' in params ? (
    <ProductRecipes productId={params.productId} />
  ) : (
    <ReceiptRecipes receiptId={params.receiptId} />
  );
}
