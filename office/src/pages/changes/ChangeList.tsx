import { Typography } from '@mui/material';
import listUrl from '@punnet/brand/drawings/shopping-list.svg';
import type { LoggedChange } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { getFieldLabel } from '../../components/getFieldLabel';
import { ListPage } from '../../components/ListPage';
import { DateTime } from '../../components/values';

const Column = DataTable.Col<LoggedChange>;

function renderChange({ summary, changedFields, cardNumber, reason }: LoggedChange): ReactNode {
  const details = [
    changedFields.map(getFieldLabel).join(', '),
    cardNumber && `Card ${cardNumber}`,
    reason,
  ];
  return (
    <>
      {summary}
      <Typography component="div" variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Typography>
    </>
  );
}

export function ChangeList(): ReactNode {
  return (
    <ListPage
      title="Change log"
      description="Every change made in the back office, with who made it and when."
      sort={{ field: 'id', order: 'DESC' }}
      searchLabel="Search changes"
      empty={{
        drawingUrl: listUrl,
        title: 'No changes yet',
        message: 'Whatever staff add, edit or delete will be listed here.',
      }}
    >
      <DataTable rowClick={false} hover={false}>
        <Column
          source="id"
          label="When"
          render={change => <DateTime instant={change.createdAt} />}
          sx={{ whiteSpace: 'nowrap' }}
        />
        <Column label="Who" render={change => change.staffEmail} />
        <Column label="What" render={renderChange} sx={{ width: '60%' }} />
      </DataTable>
    </ListPage>
  );
}
