import {
  addDays,
  countDaysBetween,
  getInstantAt,
  getLocalDate,
  getWeekStart,
} from '@punnet/domain/calendar';
import { formatInstant } from '@punnet/domain/format';
import type { StaffSession } from '@punnet/domain/office';

const DEFAULT_CLOSING_TIME = '20:00';
const DAYS_PER_WEEK = 7;

interface DrawPeriod {
  opensAt: string;
  closesAt: string;
}

/** Next week's draw opens as this week's closes, so that one is always open. */
export function getNextWeekPeriod({ today, chain: { timeZone } }: StaffSession): DrawPeriod {
  const sunday = addDays(getWeekStart(today), DAYS_PER_WEEK - 1);
  const nextSunday = addDays(sunday, DAYS_PER_WEEK);
  return {
    opensAt: getInstantAt(sunday, DEFAULT_CLOSING_TIME, timeZone).toISOString(),
    closesAt: getInstantAt(nextSunday, DEFAULT_CLOSING_TIME, timeZone).toISOString(),
  };
}

/** A copy lasts as many days as `source`. It opens next week, or when `source` closes if later. */
export function getCopyPeriod(source: DrawPeriod, session: StaffSession): DrawPeriod {
  const { timeZone } = session.chain;
  const nextWeekOpensAt = getNextWeekPeriod(session).opensAt;
  const opensAt = source.closesAt > nextWeekOpensAt ? source.closesAt : nextWeekOpensAt;
  const dayCount = countDaysBetween(
    getLocalDate(source.opensAt, timeZone),
    getLocalDate(source.closesAt, timeZone),
  );
  const closingDate = addDays(getLocalDate(opensAt, timeZone), Math.max(1, dayCount));
  const closingTime = formatInstant(source.closesAt, 'time', timeZone);
  return { opensAt, closesAt: getInstantAt(closingDate, closingTime, timeZone).toISOString() };
}
