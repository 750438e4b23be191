import { formatInstant, formatMoney } from '@punnet/domain/format';
import type { ReactNode } from 'react';

import { useSession } from '../api/session';

export function Money({ cents }: { cents: number }): ReactNode {
  return formatMoney(cents, useSession().chain.currency);
}

/** Shows `instant` in the chain's time zone. */
export function DateTime({ instant }: { instant: string }): ReactNode {
  return formatInstant(instant, 'dayMonthYearTime', useSession().chain.timeZone);
}
