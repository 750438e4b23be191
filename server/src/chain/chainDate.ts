import { getLocalDate } from '@punnet/domain/calendar';

import type { ServerContext } from '../platform/context';

/** Today's date in the chain's time zone. */
export function getChainDate({
  clock,
  settings,
}: Pick<ServerContext, 'clock' | 'settings'>): string {
  return getLocalDate(clock.now(), settings.chain.timeZone);
}
