import { formatDate } from '@punnet/domain/format';

export function formatDateRange(firstDate: string, lastDate: string): string {
  return `${formatDate(firstDate, 'dayMonth')} to ${formatDate(lastDate, 'dayMonthYear')}`;
}
