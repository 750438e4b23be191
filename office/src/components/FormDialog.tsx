import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import type { ReactNode } from 'react';
import { Form } from 'react-admin';
import type { z } from 'zod';

import { createResolver } from '../inputs/createResolver';

interface FormDialogProps<Values> {
  title: string;
  description?: string;
  schema: z.ZodType<Values>;
  defaultValues?: object;
  submitLabel: string;
  isPending: boolean;
  onSubmit: (values: Values) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A short form for one action. It is open while it is mounted. */
export function FormDialog<Values extends object>({
  title,
  description,
  schema,
  defaultValues = {},
  submitLabel,
  isPending,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>): ReactNode {
  // A stray click beside the dialog must not discard what was typed.
  function handleClose(_event: object, reason: string): void {
    if (reason !== 'backdropClick') {
      onClose();
    }
  }

  return (
    <Dialog open onClose={handleClose} fullWidth maxWidth="sm">
      <Form
        record={defaultValues}
        resolver={createResolver(schema)}
        onSubmit={(values: object) => onSubmit(values as Values)}
        disableInvalidFormNotification
        noValidate
      >
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          {description && <DialogContentText sx={{ mb: 2 }}>{description}</DialogContentText>}
          {children}
        </DialogContent>
        <DialogActions>
          <Button color="inherit" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit" variant="contained" loading={isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
