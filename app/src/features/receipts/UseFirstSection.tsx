import type { ReactNode } from 'react';

import { UseFirstTiles } from './UseFirstTiles';
import { usePerishables } from './usePerishables';

/** What to eat first from all recent shops. It takes no space until there is something. */
export function UseFirstSection(): ReactNode {
  return <UseFirstTiles perishables={usePerishables().data ?? []} />;
}
