import { addDays, getWeekStart } from '@punnet/domain/calendar';
import { officeChangeRoutes, officeOverviewRoutes } from '@punnet/domain/office';

import { getChainDate } from '../chain/chainDate';
import { listChanges } from './changeLog';
import type { OfficeRouter } from './officeRouter';
import { listWarnings } from './warnings';
import { getWeekFigures } from './weekFigures';

export function registerReportRoutes({ context, handleRead }: OfficeRouter): void {
  handleRead(officeOverviewRoutes.get, async ({ caller }) => {
    const weekStart = getWeekStart(getChainDate(context));
    return {
      weekStart,
      thisWeek: await getWeekFigures(context, weekStart),
      lastWeek: await getWeekFigures(context, addDays(weekStart, -7)),
      warnings: await listWarnings(context, caller.role),
    };
  });

  handleRead(officeChangeRoutes.list, ({ query }) => listChanges(context.db, query));
}
