import { DAY_MS, HOUR_MS, MINUTE_MS } from '@punnet/domain/calendar';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useChain } from '../../services/useChain';
import type { DrawWithEntry } from './useDraws';

/** For example "3d 04h", or "4h 09m" on the last day. */
export function formatTimeUntil(timestamp: string, now: number, t: TFunction): string {
  const durationMs = Math.max(0, Date.parse(timestamp) - now);
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return days > 0
    ? t('draws.daysAndHours', { days, hours: String(hours).padStart(2, '0') })
    : t('draws.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** For example "Entered · Closes 10 January". */
export function useDrawStatusText({ draw, entry }: DrawWithEntry): string {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const statusText = t(`draws.status.${draw.status}`, {
    date: formatInstant(draw.status === 'upcoming' ? draw.opensAt : draw.closesAt, 'dayMonth'),
  });
  return entry ? `${t(`draws.outcomes.${entry.outcome}`)} · ${statusText}` : statusText;
}
