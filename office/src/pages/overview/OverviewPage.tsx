import { formatDate } from '@punnet/domain/format';
import { officeOverviewRoutes } from '@punnet/domain/office';
import type { ReactNode } from 'react';

import { useRouteQuery } from '../../api/hooks';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { FigureTiles } from './FigureTiles';
import { WarningList } from './WarningList';

export function OverviewPage(): ReactNode {
  const { data, error } = useRouteQuery(officeOverviewRoutes.get);
  if (error || !data) {
    return <LoadState error={error} />;
  }
  return (
    <Page
      title="This week"
      description={`Since ${formatDate(data.weekStart, 'weekdayDayMonth')}, in all stores.`}
    >
      <FigureTiles thisWeek={data.thisWeek} lastWeek={data.lastWeek} />
      <WarningList warnings={data.warnings} weekStart={data.weekStart} />
    </Page>
  );
}
