import type { ColorName } from '@punnet/brand/tokens';
import { countDaysBetween } from '@punnet/domain/calendar';
import type { Perishable } from '@punnet/domain/receipts';
import { useTranslation } from 'react-i18next';

import { useChainToday } from '../../services/useServerTime';

/** How long a perishable has left, or what the member did with it. */
export function useUsageStatus({ state, bestBy }: Perishable): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const daysLeft = countDaysBetween(useChainToday(), bestBy);
  if (state !== 'unused') {
    return { text: t(`receipts.useFirst.states.${state}`), color: 'good' };
  }
  return {
    text: t('receipts.useFirst.daysLeft', { count: daysLeft }),
    color: daysLeft === 0 ? 'bad' : 'muted',
  };
}
