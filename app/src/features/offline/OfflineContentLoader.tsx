import type { ReactNode } from 'react';

import { useCatalogue } from '../products/useCatalogue';

/** Downloads what must open offline, whether or not its screen has been visited. */
export function OfflineContentLoader(): ReactNode {
  useCatalogue();
  return null;
}
