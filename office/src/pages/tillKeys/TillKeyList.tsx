import { Button } from '@mui/material';
import padlockUrl from '@punnet/brand/drawings/padlock.svg';
import { emptySchema } from '@punnet/domain/api';
import { officeTillKeyRoutes, type TillKey } from '@punnet/domain/office';
import { type ReactNode, useState } from 'react';
import { DataTable } from 'react-admin';

import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { ListPage } from '../../components/ListPage';
import { DateTime } from '../../components/values';
import { NewTillKeyButton } from './NewTillKeyButton';

const Column = DataTable.Col<TillKey>;

function RevokeButton({ id, storeName, keySuffix }: TillKey): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const revoke = useRouteMutation(officeTillKeyRoutes.revoke, () => 'Key revoked');
  return (
    <>
      <Button size="small" color="error" onClick={() => setIsConfirming(true)}>
        Revoke
      </Button>
      {isConfirming && (
        <FormDialog
          title={`Revoke the key ending ${keySuffix}?`}
          description={`The tills of ${storeName} that use it can no longer scan cards or send receipts. This can’t be undone.`}
          schema={emptySchema}
          submitLabel="Revoke key"
          isPending={revoke.isPending}
          onSubmit={() => revoke.mutate({ params: { id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function TillKeyList(): ReactNode {
  return (
    <ListPage
      title="Till keys"
      description="A store’s tills need a key to scan cards and send receipts."
      actions={<NewTillKeyButton />}
      sort={{ field: 'storeName', order: 'ASC' }}
      searchLabel="Search keys"
      empty={{
        drawingUrl: padlockUrl,
        title: 'No till keys yet',
        message: 'Create a key for each store, and give it to whoever sets up its tills.',
      }}
    >
      <DataTable rowClick={false} hover={false}>
        <Column source="storeName" label="Store" sx={{ fontWeight: 600 }} />
        <Column label="Key" render={({ keySuffix }) => `till_…${keySuffix}`} />
        <Column
          source="createdAt"
          label="Created"
          render={({ createdAt }) => <DateTime instant={createdAt} />}
        />
        <Column align="right" render={tillKey => <RevokeButton {...tillKey} />} />
      </DataTable>
    </ListPage>
  );
}
