import crateUrl from '@punnet/brand/drawings/crate.svg';
import type { OfficeProduct } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { DataTable, SelectInput } from 'react-admin';

import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { PictureLabel } from '../../components/PictureLabel';
import { RecordLink } from '../../components/RecordLink';
import { VisibilityTag } from '../../components/Tag';
import { Money } from '../../components/values';
import { ImportButton } from '../imports/ImportButton';
import { DEPARTMENT_CHOICES, DEPARTMENT_NAMES } from './choices';

const STATUS_CHOICES = [
  { id: 'onSale', name: 'In the app' },
  { id: 'archived', name: 'Archived' },
];
const Column = DataTable.Col<OfficeProduct>;

function renderName({ imageKey, department, name, origin }: OfficeProduct): ReactNode {
  return (
    <PictureLabel
      imageKey={imageKey}
      tint={department}
      title={<RecordLink>{name}</RecordLink>}
      caption={origin}
    />
  );
}

export function ProductList(): ReactNode {
  return (
    <ListPage
      title="Products"
      description="What you sell, with the tips that members see under their receipts."
      actions={
        <>
          <ImportButton kind="products" />
          <AddButton label="New product" />
        </>
      }
      sort={{ field: 'name', order: 'ASC' }}
      searchLabel="Search products"
      filters={
        <>
          <SelectInput source="department" choices={DEPARTMENT_CHOICES} emptyText="All" />
          <SelectInput source="status" choices={STATUS_CHOICES} emptyText="All" />
        </>
      }
      empty={{
        drawingUrl: crateUrl,
        title: 'No products here',
        message: 'Add a product, or import your catalogue from a spreadsheet.',
      }}
    >
      <DataTable>
        <Column source="name" label="Product" render={renderName} />
        <Column source="code" />
        <Column source="department" render={product => DEPARTMENT_NAMES[product.department]} />
        <Column
          source="priceCents"
          label="Price"
          align="right"
          render={product => <Money cents={product.priceCents} />}
        />
        <Column source="unit" disableSort />
        <Column
          label="Status"
          render={product => <VisibilityTag isArchived={product.isArchived} />}
        />
      </DataTable>
    </ListPage>
  );
}
