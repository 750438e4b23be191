import { countDaysBetween } from '@punnet/domain/calendar';
import { formatDate } from '@punnet/domain/format';
import type { TFunction } from 'i18next';

const MAX_WEEKDAY_DISTANCE_DAYS = 6;
const MAX_YEARLESS_DISTANCE_DAYS = 300;

/** For example "yesterday", "Tuesday" or "12 December". */
export function formatRelativeDay(date: string, today: string, t: TFunction): string {
  const distanceDays = Math.abs(countDaysBetween(today, date));
  if (distanceDays === 0) {
    return t('receipts.days.today');
  }
  if (distanceDays === 1) {
    return date < today ? t('receipts.days.yesterday') : t('receipts.days.tomorrow');
  }
  if (distanceDays <= MAX_WEEKDAY_DISTANCE_DAYS) {
    return formatDate(date, 'weekday');
  }
  return formatDate(date, distanceDays <= MAX_YEARLESS_DISTANCE_DAYS ? 'dayMonth' : 'dayMonthYear');
}

/** For example "best by tomorrow" or "best by about Saturday". */
export function formatBestBy(bestBy: string, today: string, t: TFunction): string {
  const day = formatRelativeDay(bestBy, today, t);
  return countDaysBetween(today, bestBy) <= 1
    ? t('receipts.bestBySoon', { day })
    : t('receipts.bestBy', { day });
}
