import { Button } from '@mui/material';
import { buildPath } from '@punnet/domain/api';
import type { StaffRoute } from '@punnet/domain/office';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { sendRequest } from '../../api/client';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { type PlainColumn, PlainTable } from '../../components/PlainTable';

interface CursorPage<Item> {
  items: Item[];
  nextCursor?: string;
}

interface HistoryTableProps<Item> {
  label: string;
  memberId: string;
  route: StaffRoute<CursorPage<Item>>;
  columns: PlainColumn<NoInfer<Item>>[];
  empty: EmptyStateProps;
}

/** One of a member's collections, newest first, loaded a page at a time. */
export function HistoryTable<Item>({
  memberId,
  route,
  empty,
  ...table
}: HistoryTableProps<Item>): ReactNode {
  const path = buildPath(route, { id: memberId });
  const history = useInfiniteQuery({
    queryKey: [path],
    queryFn: ({ pageParam }) => sendRequest<CursorPage<Item>>('GET', path, { query: pageParam }),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
  });

  if (history.error || !history.data) {
    return <LoadState error={history.error} />;
  }
  const rows = history.data.pages.flatMap(page => page.items);
  if (rows.length === 0) {
    return <EmptyState {...empty} />;
  }
  return (
    <>
      <PlainTable {...table} rows={rows} />
      {history.hasNextPage && (
        <Button
          loading={history.isFetchingNextPage}
          onClick={() => void history.fetchNextPage()}
          sx={{ mt: 1 }}
        >
          Show older
        </Button>
      )}
    </>
  );
}
