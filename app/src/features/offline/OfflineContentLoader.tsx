import type { ReactNode } from 'react';

import { useCatalogue } from '../products/useCatalogue';
import { useReceiptSync } from '../receipts/useReceiptSync';
import { useRecipes } from '../recipes/useRecipes';

/** Downloads what must open offline, whether or not its screen has been visited. */
export function OfflineContentLoader(): ReactNode {
  useCatalogue();
  useRecipes();
  useReceiptSync();
  return null;
}
