import { Button, FormHelperText } from '@mui/material';
import type { OpeningRange, TimeRange } from '@punnet/domain/stores';
import sortBy from 'lodash/sortBy.js';
import type { ReactNode } from 'react';

import { useField } from '../../inputs/useField';
import { DayHours } from './DayHours';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONDAY = 1;
const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];

export function WeeklyHoursInput({ source }: { source: string }): ReactNode {
  const { value, setValue, errorMessage } = useField<OpeningRange[]>(source);
  const hours = value ?? [];

  function getRanges(day: number): TimeRange[] {
    return hours.filter(range => range.day === day);
  }

  function setRanges(days: number[], ranges: TimeRange[]): void {
    const otherHours = hours.filter(range => !days.includes(range.day));
    const newHours = days.flatMap(day => ranges.map(range => ({ ...range, day })));
    setValue(sortBy([...otherHours, ...newHours], 'day'));
  }

  return (
    <>
      {DAY_NAMES.map((name, index) => (
        <DayHours
          key={name}
          label={name}
          ranges={getRanges(index + 1)}
          onChange={ranges => setRanges([index + 1], ranges)}
        />
      ))}
      {errorMessage && <FormHelperText error>{errorMessage}</FormHelperText>}
      <Button
        variant="outlined"
        size="small"
        disabled={getRanges(MONDAY).length === 0}
        onClick={() => setRanges(TUESDAY_TO_SATURDAY, getRanges(MONDAY))}
        sx={{ mt: 1 }}
      >
        Use Monday’s hours until Saturday
      </Button>
    </>
  );
}

export function SpecialHoursInput({ source }: { source: string }): ReactNode {
  const { value, setValue, errorMessage } = useField<TimeRange[]>(source);
  return (
    <>
      <DayHours label="Hours" ranges={value ?? []} onChange={setValue} />
      {errorMessage && <FormHelperText error>{errorMessage}</FormHelperText>}
    </>
  );
}
