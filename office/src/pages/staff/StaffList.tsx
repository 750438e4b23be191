import padlockUrl from '@punnet/brand/drawings/padlock.svg';
import type { Staff } from '@punnet/domain/office';
import capitalize from 'lodash/capitalize.js';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { RecordLink } from '../../components/RecordLink';
import { Tag } from '../../components/Tag';

const Column = DataTable.Col<Staff>;

export function StaffList(): ReactNode {
  return (
    <ListPage
      title="Staff"
      description="These people can sign in to the back office, with a code sent to their address."
      actions={<AddButton label="Add someone" />}
      sort={{ field: 'email', order: 'ASC' }}
      searchLabel="Search staff"
      empty={{ drawingUrl: padlockUrl, title: 'No staff', message: 'Add a colleague’s address.' }}
    >
      <DataTable>
        <Column
          source="email"
          label="E-mail address"
          render={({ email }) => <RecordLink>{email}</RecordLink>}
        />
        <Column
          source="role"
          render={({ role }) => (
            <Tag label={capitalize(role)} tint={role === 'admin' ? 'peach' : 'fish'} />
          )}
        />
      </DataTable>
    </ListPage>
  );
}
