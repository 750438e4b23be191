import Add from '@mui/icons-material/Add';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import { officeTillKeyRoutes } from '@punnet/domain/office';
import { type ReactNode, useState } from 'react';
import { AutocompleteInput, useNotify } from 'react-admin';

import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { useStoreChoices } from '../../inputs/useStoreChoices';

function KeyDialog({ tillKey, onClose }: { tillKey: string; onClose: () => void }): ReactNode {
  const notify = useNotify();

  async function copyKey(): Promise<void> {
    try {
      await navigator.clipboard.writeText(tillKey);
      notify('Key copied');
    } catch {
      notify('We couldn’t copy the key. Select it and copy it yourself.', { type: 'error' });
    }
  }

  return (
    <Dialog open fullWidth maxWidth="sm">
      <DialogTitle>Copy this key now</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 2 }}>
          It can’t be shown again. If it is lost, revoke it and create another.
        </DialogContentText>
        <TextField
          label="Till key"
          value={tillKey}
          onFocus={({ target }) => target.select()}
          autoFocus
          slotProps={{ input: { readOnly: true, sx: { fontFamily: 'monospace' } } }}
        />
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={() => void copyKey()}>
          Copy
        </Button>
        <Button variant="outlined" onClick={onClose}>
          I’ve copied it
        </Button>
      </DialogActions>
    </Dialog>
  );
}

function NewKeyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const storeChoices = useStoreChoices();
  const create = useRouteMutation(officeTillKeyRoutes.create, () => 'Key created');

  if (create.data) {
    return <KeyDialog tillKey={create.data.key} onClose={onClose} />;
  }
  return (
    <FormDialog
      title="New till key"
      schema={officeTillKeyRoutes.create.body}
      submitLabel="Create key"
      isPending={create.isPending}
      onSubmit={body => create.mutate({ body })}
      onClose={onClose}
    >
      <AutocompleteInput source="storeId" label="Store" {...storeChoices} />
    </FormDialog>
  );
}

export function NewTillKeyButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="contained" startIcon={<Add />} onClick={() => setIsOpen(true)}>
        New key
      </Button>
      {isOpen && <NewKeyDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
