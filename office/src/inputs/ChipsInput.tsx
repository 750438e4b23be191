import Check from '@mui/icons-material/Check';
import { Chip, FormControl, FormHelperText, FormLabel, Stack } from '@mui/material';
import xor from 'lodash/xor.js';
import type { ReactNode } from 'react';

import { type FieldProps, useField } from './useField';

interface ChipsInputProps<Id> extends FieldProps {
  choices: { id: Id; name: string }[];
}

/** Shows every choice as a chip that toggles, and holds the ids of the selected ones. */
export function ChipsInput<Id extends string | number>({
  source,
  label,
  helperText,
  readOnly,
  choices,
}: ChipsInputProps<Id>): ReactNode {
  const { value, setValue, errorMessage } = useField<Id[]>(source);
  const selectedIds = value ?? [];

  return (
    <FormControl component="fieldset" error={Boolean(errorMessage)} sx={{ mb: 2 }}>
      <FormLabel component="legend" sx={{ typography: 'caption', mb: 0.5 }}>
        {label}
      </FormLabel>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 0.75 }}>
        {choices.map(({ id, name }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              role="checkbox"
              aria-checked={isSelected}
              icon={isSelected ? <Check fontSize="small" color="primary" /> : undefined}
              disabled={readOnly}
              onClick={() => setValue(xor(selectedIds, [id]))}
              sx={isSelected ? styles.selectedChip : styles.chip}
            />
          );
        })}
      </Stack>
      <FormHelperText sx={{ mx: 0 }}>{errorMessage ?? helperText}</FormHelperText>
    </FormControl>
  );
}

const styles = {
  chip: { bgcolor: 'tokens.panel', fontWeight: 400 },
  selectedChip: { '&, &:hover': { bgcolor: 'tokens.peach' } },
} as const;
