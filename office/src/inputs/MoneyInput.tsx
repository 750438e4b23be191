import { InputAdornment, TextField } from '@mui/material';
import { formatMoney } from '@punnet/domain/format';
import { formatCents, parseCents } from '@punnet/domain/imports';
import { type ReactNode, useState } from 'react';

import { useSession } from '../api/session';
import { type FieldProps, useField } from './useField';

/** Returns `text` itself where it is no amount, so that the schema refuses it and it stays visible. */
function parseAmount(text: string, currency: string): number | string {
  try {
    return parseCents(text, currency);
  } catch {
    return text;
  }
}

/** Takes `4.20` or `4,20`, and holds cents. */
export function MoneyInput({ source, label, helperText = ' ', readOnly }: FieldProps): ReactNode {
  const { currency } = useSession().chain;
  const { value, setValue, errorMessage, inputRef } = useField<number | string>(source);
  const [draft, setDraft] = useState<string>();
  const formattedValue = typeof value === 'number' ? formatCents(value) : value;
  const symbol = formatMoney(0, currency).replace('0.00', '');

  return (
    <TextField
      label={label}
      value={draft ?? formattedValue ?? ''}
      onChange={({ target }) => {
        setDraft(target.value);
        setValue(parseAmount(target.value.trim(), currency));
      }}
      onBlur={() => setDraft(undefined)}
      inputRef={inputRef}
      disabled={readOnly}
      error={Boolean(errorMessage)}
      helperText={errorMessage ?? helperText}
      slotProps={{
        input: { startAdornment: <InputAdornment position="start">{symbol}</InputAdornment> },
        htmlInput: { inputMode: 'decimal' },
      }}
    />
  );
}
