import Close from '@mui/icons-material/Close';
import { Button, IconButton, Stack, TextField, Typography } from '@mui/material';
import type { TimeRange } from '@punnet/domain/stores';
import type { ReactNode } from 'react';

const DEFAULT_RANGE: TimeRange = { open: '09:00', close: '19:00' };

interface TimeFieldProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

function TimeField({ label, time, onChange }: TimeFieldProps): ReactNode {
  return (
    <TextField
      type="time"
      value={time}
      onChange={({ target }) => onChange(target.value)}
      error={time === ''}
      margin="none"
      fullWidth={false}
      slotProps={{ htmlInput: { 'aria-label': label } }}
    />
  );
}

interface DayHoursProps {
  label: string;
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

export function DayHours({ label, ranges, onChange }: DayHoursProps): ReactNode {
  return (
    <Stack role="group" aria-label={label} direction="row" sx={styles.day}>
      <Typography sx={{ width: 96, fontWeight: 600 }}>{label}</Typography>
      <Stack sx={{ flex: 1, gap: 1 }}>
        {ranges.length === 0 && <Typography color="textSecondary">Closed</Typography>}
        {ranges.map((range, index) => (
          <Stack key={index} direction="row" sx={{ alignItems: 'center', gap: 1 }}>
            <TimeField
              label="Opens"
              time={range.open}
              onChange={open => onChange(ranges.with(index, { ...range, open }))}
            />
            to
            <TimeField
              label="Closes"
              time={range.close}
              onChange={close => onChange(ranges.with(index, { ...range, close }))}
            />
            <IconButton
              aria-label="Remove these hours"
              onClick={() => onChange(ranges.toSpliced(index, 1))}
            >
              <Close fontSize="small" />
            </IconButton>
          </Stack>
        ))}
      </Stack>
      <Button size="small" onClick={() => onChange([...ranges, DEFAULT_RANGE])}>
        Add hours
      </Button>
    </Stack>
  );
}

const styles = {
  day: { flexWrap: 'wrap', alignItems: 'center', gap: 1, minHeight: 48, py: 0.5 },
} as const;
