import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import type { RefreshHandler } from './useRefreshControl';

/** The part of a query's result that views need. Hooks that combine queries return one too. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: RefreshHandler;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  skeleton: ReactNode;
  /** For one section of a screen. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is any, even if refreshing it failed. */
export function QueryView<Data>({
  query,
  skeleton,
  isInline,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} isInline={isInline} />
    );
  }
  return skeleton;
}
