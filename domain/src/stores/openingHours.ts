import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';

import { addDays, getLocalDate, getWeekday, type Instant } from '../calendar';
import { formatInstant } from '../format';
import type { Store, TimeRange } from './schemas';

const NEXT_OPENING_SEARCH_DAYS = 90;
const DAYS_PER_WEEK = 7;

export type StoreSchedule = Pick<Store, 'hours' | 'exceptions' | 'timeZone'>;

export interface Opening {
  date: string;
  time: string;
}

export interface DayHours {
  date: string;
  ranges: TimeRange[];
  /** Set, though possibly empty, when a dated exception replaces the weekly hours. */
  exceptionLabel?: string;
}

export type OpeningStatus =
  // `closesAt` is null when another range starts as the current one ends.
  | { kind: 'open'; closesAt: string | null }
  | { kind: 'opensLater'; opensAt: string }
  | { kind: 'closedToday'; nextOpening: Opening | null };

/** The ranges that start on `date`, earliest first. */
function getRangesOnDate(schedule: StoreSchedule, date: string): TimeRange[] {
  const weekday = getWeekday(date);
  const exception = schedule.exceptions.find(candidate => candidate.date === date);
  const ranges = exception?.ranges ?? schedule.hours.filter(range => range.day === weekday);
  return [...ranges].sort((first, second) => first.open.localeCompare(second.open));
}

function getDayHours(schedule: StoreSchedule, date: string): DayHours {
  const exceptionLabel = schedule.exceptions.find(exception => exception.date === date)?.label;
  return { date, ranges: getRangesOnDate(schedule, date), exceptionLabel };
}

/** The hours of the seven days that start on `today`. */
export function listWeekHours(schedule: StoreSchedule, today: string): DayHours[] {
  return times(DAYS_PER_WEEK, dayCount => getDayHours(schedule, addDays(today, dayCount)));
}

/** The exceptions after the days of `listWeekHours`, earliest first. */
export function listLaterExceptions(schedule: StoreSchedule, today: string): DayHours[] {
  const firstDate = addDays(today, DAYS_PER_WEEK);
  return sortBy(schedule.exceptions, 'date')
    .filter(exception => exception.date >= firstDate)
    .map(exception => getDayHours(schedule, exception.date));
}

function isOvernight(range: TimeRange): boolean {
  return range.close <= range.open;
}

function findClosingTime(
  schedule: StoreSchedule,
  openingDate: string,
  range: TimeRange,
): string | null {
  const closingDate = isOvernight(range) ? addDays(openingDate, 1) : openingDate;
  const staysOpen = getRangesOnDate(schedule, closingDate).some(({ open }) => open === range.close);
  return staysOpen ? null : range.close;
}

function findOpeningAfter(schedule: StoreSchedule, startDate: string): Opening | null {
  for (let dayCount = 1; dayCount <= NEXT_OPENING_SEARCH_DAYS; dayCount++) {
    const date = addDays(startDate, dayCount);
    const [firstRange] = getRangesOnDate(schedule, date);
    if (firstRange) {
      return { date, time: firstRange.open };
    }
  }
  return null;
}

export function getOpeningStatus(schedule: StoreSchedule, now: Instant): OpeningStatus {
  const today = getLocalDate(now, schedule.timeZone);
  const time = formatInstant(now, 'time', schedule.timeZone);
  const todayRanges = getRangesOnDate(schedule, today);
  const yesterday = addDays(today, -1);
  const yesterdayRanges = getRangesOnDate(schedule, yesterday);

  const todayRange = todayRanges.find(
    range => range.open <= time && (time < range.close || isOvernight(range)),
  );
  if (todayRange) {
    return { kind: 'open', closesAt: findClosingTime(schedule, today, todayRange) };
  }

  const overnightRange = yesterdayRanges.find(range => isOvernight(range) && time < range.close);
  if (overnightRange) {
    return { kind: 'open', closesAt: findClosingTime(schedule, yesterday, overnightRange) };
  }

  const laterRange = todayRanges.find(range => range.open > time);
  if (laterRange) {
    return { kind: 'opensLater', opensAt: laterRange.open };
  }
  return { kind: 'closedToday', nextOpening: findOpeningAfter(schedule, today) };
}
