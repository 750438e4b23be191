import type { ReactNode } from 'react';

export function ListProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
