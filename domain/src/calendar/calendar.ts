import { moment } from './moment';

const DATE_FORMAT = 'YYYY-MM-DD';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A `Date`, epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = Date | number | string;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, DATE_FORMAT.length);
}

/** The calendar date, as `YYYY-MM-DD`, at `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  // Called for each request and each list row, so it builds no moment object.
  const epochMs = new Date(instant).getTime();
  const minutesWestOfUtc = moment.tz.zone(timeZone)?.utcOffset(epochMs) ?? 0;
  return formatUtcDate(epochMs - minutesWestOfUtc * MINUTE_MS);
}

/** The instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. */
export function getInstantAt(date: string, time: string, timeZone: string): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

/** 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return moment.utc(date).isoWeekday();
}

/** 1 for January to 12 for December. */
export function getMonth(date: string): number {
  return Number(date.slice(5, 7));
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}
