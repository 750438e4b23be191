import { TextField } from '@mui/material';
import { type ReactNode, useState } from 'react';

import { type FieldProps, useField } from './useField';

/** Edits an array of strings as one item a line. */
export function LinesInput({ source, label, helperText = ' ', readOnly }: FieldProps): ReactNode {
  const { value, setValue, errorMessage, inputRef } = useField<string[]>(source);
  const [draft, setDraft] = useState<string>();

  return (
    <TextField
      label={label}
      value={draft ?? value?.join('\n') ?? ''}
      onChange={({ target }) => {
        setDraft(target.value);
        setValue(target.value.split('\n').filter(line => line.trim()));
      }}
      onBlur={() => setDraft(undefined)}
      inputRef={inputRef}
      disabled={readOnly}
      error={Boolean(errorMessage)}
      helperText={errorMessage ?? helperText}
      multiline
      minRows={2}
    />
  );
}
