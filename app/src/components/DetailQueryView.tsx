import type { ReactNode } from 'react';

import { type Loadable, QueryView } from './QueryView';
import { Screen } from './Screen';
import { DetailSkeleton } from './Skeleton';
import { Toolbar } from './Toolbar';

interface DetailQueryViewProps<Data> {
  /** The toolbar's title until there is data. */
  title: string;
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** A QueryView for a HeroScreen, which gives the loading and error states a way back. */
export function DetailQueryView<Data>({
  title,
  query,
  children,
}: DetailQueryViewProps<Data>): ReactNode {
  const view = (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {children}
    </QueryView>
  );
  return query.data === undefined ? (
    <Screen toolbar={<Toolbar title={title} />}>{view}</Screen>
  ) : (
    view
  );
}
