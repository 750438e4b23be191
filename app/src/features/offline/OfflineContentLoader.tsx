import type { ReactNode } from 'react';

import { useRuntime } from '../../services/runtime';
import { useCollectionUpdates } from '../../services/useCollection';
import { useReceiptSync } from '../receipts/useReceiptSync';

/** Downloads what must open offline, whether or not its screen has been visited. */
export function OfflineContentLoader(): ReactNode {
  const { products, recipes } = useRuntime();
  useCollectionUpdates(products);
  useCollectionUpdates(recipes);
  useReceiptSync();
  return null;
}
