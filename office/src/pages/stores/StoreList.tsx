import storefrontUrl from '@punnet/brand/drawings/storefront.svg';
import type { OfficeStore } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { RecordLink } from '../../components/RecordLink';
import { VisibilityTag } from '../../components/Tag';
import { ImportButton } from '../imports/ImportButton';

const Column = DataTable.Col<OfficeStore>;

export function StoreList(): ReactNode {
  return (
    <ListPage
      title="Stores"
      description="Addresses, opening hours and notices, as the app shows them."
      actions={
        <>
          <ImportButton kind="stores" />
          <AddButton label="New store" />
        </>
      }
      sort={{ field: 'name', order: 'ASC' }}
      searchLabel="Search stores"
      empty={{
        drawingUrl: storefrontUrl,
        title: 'No stores yet',
        message: 'Add your first store, or import them all from a spreadsheet.',
      }}
    >
      <DataTable>
        <Column source="name" render={store => <RecordLink>{store.name}</RecordLink>} />
        <Column source="code" />
        <Column label="Address" render={store => store.addressLines.join(', ')} />
        <Column source="city" label="Town" render={store => `${store.city} ${store.postcode}`} />
        <Column label="Status" render={store => <VisibilityTag isArchived={store.isArchived} />} />
      </DataTable>
    </ListPage>
  );
}
