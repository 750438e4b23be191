import { spacing } from '@punnet/brand/tokens';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from './ErrorState';
import { QueryView } from './QueryView';
import { RecyclingList } from './RecyclingList';
import { ListSkeleton, SkeletonBlock, SkeletonGroup } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  renderRow: (item: Item, previousItem: Item | undefined) => ReactElement;
  emptyState?: ReactElement;
  header?: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (query.error && !query.isFetching) {
    return <ErrorState isInline error={query.error} onRetry={() => void query.fetchNextPage()} />;
  }
  return (
    <SkeletonGroup>
      <SkeletonBlock height={72} />
    </SkeletonGroup>
  );
}

/** A recycled list that loads its next page as its end comes into view. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
  footer,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {({ items }) => (
        <RecyclingList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item, index }) => renderRow(item, items[index - 1])}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : footer}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
});
