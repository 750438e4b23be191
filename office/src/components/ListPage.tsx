import { Box, Stack } from '@mui/material';
import magnifierUrl from '@punnet/brand/drawings/magnifier.svg';
import type { ReactNode } from 'react';
import {
  FilterLiveForm,
  ListBase,
  Pagination,
  SearchInput,
  type SortPayload,
  useListContext,
} from 'react-admin';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadState } from './LoadState';
import { Page, type PageProps } from './Page';

const PAGE_SIZES = [25, 50, 100];

interface ListPageProps extends PageProps {
  /** The initial order, by one of the route's `sortFields`. */
  sort: SortPayload;
  /** Labels the search box. Without it, the list has none. */
  searchLabel?: string;
  /** Inputs whose sources are fields of the route's `filter`. */
  filters?: ReactNode;
  filterDefaultValues?: object;
  empty: EmptyStateProps;
}

function ListContent({ empty, children }: Pick<ListPageProps, 'empty' | 'children'>): ReactNode {
  const list = useListContext();
  const { q } = list.filterValues as { q?: string };

  if (list.error || !list.data) {
    return <LoadState error={list.error} />;
  }
  if (list.data.length === 0 && q) {
    return (
      <EmptyState
        drawingUrl={magnifierUrl}
        title={`Nothing matches “${q}”`}
        message="Check the spelling, or try fewer words."
      />
    );
  }
  if (list.data.length === 0) {
    return <EmptyState {...empty} />;
  }
  return (
    <>
      <Box sx={{ overflowX: 'auto' }}>{children}</Box>
      <Pagination rowsPerPageOptions={PAGE_SIZES} />
    </>
  );
}

/** The current resource's list. Its child is usually a DataTable. */
export function ListPage({
  sort,
  searchLabel,
  filters,
  filterDefaultValues,
  empty,
  children,
  ...page
}: ListPageProps): ReactNode {
  return (
    <ListBase sort={sort} perPage={PAGE_SIZES[0]} filterDefaultValues={filterDefaultValues}>
      <Page {...page}>
        <FilterLiveForm>
          <Stack direction="row" sx={styles.filters}>
            {searchLabel && (
              <SearchInput
                source="q"
                placeholder={searchLabel}
                slotProps={{ htmlInput: { 'aria-label': searchLabel, maxLength: 100 } }}
              />
            )}
            {filters}
          </Stack>
        </FilterLiveForm>
        <ListContent empty={empty}>{children}</ListContent>
      </Page>
    </ListBase>
  );
}

const styles = {
  filters: {
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 1.5,
    mb: 1,
    '& > .ra-input': { width: 240 },
    '& .MuiFormControl-root': { my: 0 },
    '& .MuiFormHelperText-root': { display: 'none' },
  },
} as const;
