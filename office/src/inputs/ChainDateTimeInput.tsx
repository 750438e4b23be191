import { TextField } from '@mui/material';
import { moment } from '@punnet/domain/calendar';
import type { ReactNode } from 'react';

import { useSession } from '../api/session';
import { type FieldProps, useField } from './useField';

const LOCAL_FORMAT = 'YYYY-MM-DDTHH:mm';

/** Takes a date and time in the chain's zone, whatever the browser's, and holds an ISO timestamp. */
export function ChainDateTimeInput({ source, label, helperText, readOnly }: FieldProps): ReactNode {
  const { timeZone } = useSession().chain;
  const { value, setValue, errorMessage, inputRef } = useField<string>(source);

  return (
    <TextField
      type="datetime-local"
      label={label}
      value={value ? moment.tz(value, timeZone).format(LOCAL_FORMAT) : ''}
      onChange={({ target }) =>
        setValue(target.value && moment.tz(target.value, timeZone).toISOString())
      }
      inputRef={inputRef}
      disabled={readOnly}
      error={Boolean(errorMessage)}
      helperText={errorMessage ?? helperText ?? `${timeZone} time`}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '2999-12-31T23:59' } }}
    />
  );
}
