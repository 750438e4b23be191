import type { HoursException } from '@punnet/domain/stores';

const MORNING_ONLY = [{ open: '09:00', close: '13:00' }];
const EARLY_CLOSING = [{ open: '08:00', close: '17:00' }];

const HOLIDAYS = [
  { monthAndDay: '01-01', label: 'New Year’s Day', ranges: [] },
  { monthAndDay: '05-01', label: 'Labour Day', ranges: [] },
  { monthAndDay: '05-08', label: 'Victory Day', ranges: MORNING_ONLY },
  { monthAndDay: '07-14', label: 'Bastille Day', ranges: MORNING_ONLY },
  { monthAndDay: '08-15', label: 'Assumption', ranges: MORNING_ONLY },
  { monthAndDay: '11-01', label: 'All Saints’ Day', ranges: MORNING_ONLY },
  { monthAndDay: '11-11', label: 'Armistice Day', ranges: MORNING_ONLY },
  { monthAndDay: '12-24', label: 'Christmas Eve', ranges: EARLY_CLOSING },
  { monthAndDay: '12-25', label: 'Christmas Day', ranges: [] },
  { monthAndDay: '12-31', label: 'New Year’s Eve', ranges: EARLY_CLOSING },
];

/** The next occurrence of each holiday, on or after `today`. */
export function listDemoHolidays(today: string): HoursException[] {
  const year = Number(today.slice(0, 4));
  return HOLIDAYS.map(({ monthAndDay, ...holiday }) => {
    const hasPassed = `${year}-${monthAndDay}` < today;
    return { ...holiday, date: `${hasPassed ? year + 1 : year}-${monthAndDay}` };
  });
}
