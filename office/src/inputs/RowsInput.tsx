import Add from '@mui/icons-material/Add';
import { Button } from '@mui/material';
import { radii } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import {
  ArrayInput,
  SimpleFormIterator,
  SimpleFormIteratorClasses,
  useArrayInput,
} from 'react-admin';

interface RowsInputProps {
  source: string;
  addLabel: string;
  /** The values that an added row starts with. */
  newRow: object;
  /** Numbers the rows, and lets the editor move them. */
  isOrdered?: boolean;
  /** Hides the buttons that add, move and remove rows. */
  readOnly?: boolean;
  /** The inputs of one row, with sources relative to it. */
  children: ReactNode;
}

function AddRowButton({
  addLabel,
  newRow,
}: Pick<RowsInputProps, 'addLabel' | 'newRow'>): ReactNode {
  const { append } = useArrayInput();
  return (
    <Button startIcon={<Add />} onClick={() => append(newRow)}>
      {addLabel}
    </Button>
  );
}

/** Edits an array of objects. */
export function RowsInput({
  source,
  isOrdered = false,
  readOnly,
  children,
  ...button
}: RowsInputProps): ReactNode {
  return (
    <ArrayInput source={source} label={false} helperText={false}>
      <SimpleFormIterator
        addButton={<AddRowButton {...button} />}
        getItemLabel={isOrdered && (index => `${index + 1}`)}
        disableReordering={!isOrdered}
        disabled={readOnly}
        disableClear
        sx={styles.rows}
      >
        {children}
      </SimpleFormIterator>
    </ArrayInput>
  );
}

const styles = {
  rows: {
    [`& .${SimpleFormIteratorClasses.line}, & .${SimpleFormIteratorClasses.line}:last-child`]: {
      mb: 1,
      p: 1.5,
      border: 1,
      borderColor: 'divider',
      borderRadius: radii.tile,
    },
    [`& .${SimpleFormIteratorClasses.form}`]: { alignItems: 'stretch', flex: 1, minWidth: 0 },
    // By default these buttons show only on hover, which hides them from the keyboard.
    [`& .${SimpleFormIteratorClasses.action}`]: { visibility: 'visible' },
  },
} as const;
