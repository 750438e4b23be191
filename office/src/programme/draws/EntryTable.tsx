import voucherUrl from '@punnet/brand/drawings/voucher.svg';
import type { OfficeDrawEntry } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { FilterLiveSearch, ListBase, Pagination, useListContext } from 'react-admin';

import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { PlainTable } from '../../components/PlainTable';
import { DateTime } from '../../components/values';
import { useEntrantColumns } from './useEntrantColumns';

const SOURCE_LABELS = { manual: 'Entered in the app', quiz: 'Passed the quiz' };

function EntryRows(): ReactNode {
  const { data: entries, error } = useListContext<OfficeDrawEntry>();
  const entrantColumns = useEntrantColumns();

  if (error || !entries) {
    return <LoadState error={error} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        drawingUrl={voucherUrl}
        title="No tickets to show"
        message="A ticket appears here as soon as a member enters. Search by the start of its code."
      />
    );
  }
  return (
    <>
      <PlainTable<OfficeDrawEntry>
        label="Entries"
        rows={entries}
        columns={[
          ...entrantColumns,
          { label: 'How', render: entry => SOURCE_LABELS[entry.source] },
          { label: 'When', render: entry => <DateTime instant={entry.createdAt} /> },
        ]}
      />
      <Pagination rowsPerPageOptions={[]} />
    </>
  );
}

export function EntryTable({ drawId }: { drawId: string }): ReactNode {
  return (
    <ListBase
      resource="draw-entries"
      filter={{ drawId }}
      sort={{ field: 'ticketCode', order: 'ASC' }}
      perPage={25}
      storeKey={false}
      disableSyncWithLocation
    >
      <FilterLiveSearch label="Ticket code" sx={{ maxWidth: 240 }} />
      <EntryRows />
    </ListBase>
  );
}
