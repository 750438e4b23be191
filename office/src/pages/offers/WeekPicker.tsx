import ChevronLeft from '@mui/icons-material/ChevronLeft';
import ChevronRight from '@mui/icons-material/ChevronRight';
import { Button, IconButton, Stack, Typography } from '@mui/material';
import { radii } from '@punnet/brand/tokens';
import { addDays, getWeekStart } from '@punnet/domain/calendar';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';

import { useSession } from '../../api/session';
import { formatDateRange } from '../../components/formatDateRange';
import { useSelectedWeek } from './useSelectedWeek';

export function WeekPicker(): ReactNode {
  const currentWeek = getWeekStart(useSession().today);
  const selectedWeek = useSelectedWeek();
  const list = useListContext();

  function selectWeek(week: string): void {
    list.setFilters({ ...list.filterValues, week });
  }

  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1, ml: 'auto' }}>
      {selectedWeek !== currentWeek && (
        <Button size="small" onClick={() => selectWeek(currentWeek)}>
          This week
        </Button>
      )}
      <Stack direction="row" sx={styles.stepper}>
        <IconButton
          aria-label="Previous week"
          onClick={() => selectWeek(addDays(selectedWeek, -7))}
        >
          <ChevronLeft />
        </IconButton>
        <Typography aria-live="polite" sx={styles.dates}>
          {formatDateRange(selectedWeek, addDays(selectedWeek, 6))}
        </Typography>
        <IconButton aria-label="Next week" onClick={() => selectWeek(addDays(selectedWeek, 7))}>
          <ChevronRight />
        </IconButton>
      </Stack>
    </Stack>
  );
}

const styles = {
  stepper: { alignItems: 'center', borderRadius: radii.pill, bgcolor: 'tokens.peach' },
  dates: { minWidth: { sm: 250 }, textAlign: 'center', fontWeight: 600 },
} as const;
