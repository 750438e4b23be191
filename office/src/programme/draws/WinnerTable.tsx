import trophyUrl from '@punnet/brand/drawings/trophy.svg';
import { formatDate, formatInstant } from '@punnet/domain/format';
import { type DrawWinner, officeDrawResultRoutes } from '@punnet/domain/office';
import type { ComponentProps, ReactNode } from 'react';

import { useRouteQuery } from '../../api/hooks';
import { useSession } from '../../api/session';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { PlainTable } from '../../components/PlainTable';
import { Tag } from '../../components/Tag';
import { useEntrantColumns } from './useEntrantColumns';

type PrizeStatus = DrawWinner['status'] | 'collected' | 'uncollected';

const STATUS_TAGS: Record<PrizeStatus, ComponentProps<typeof Tag>> = {
  offered: { label: 'Won', tint: 'peach' },
  claimed: { label: 'Claimed', tint: 'fish' },
  collected: { label: 'Collected', tint: 'produce' },
  uncollected: { label: 'Not collected', tint: 'butcher' },
  lapsed: { label: 'Lapsed', tint: 'butcher' },
  forfeited: { label: 'Forfeited', tint: 'butcher' },
  skipped: { label: 'Passed over' },
  reserve: { label: 'Reserve' },
};

function getPrizeStatus(
  { status, collectBy, collectedAt }: DrawWinner,
  today: string,
): PrizeStatus {
  if (collectedAt) {
    return 'collected';
  }
  return collectBy && collectBy < today ? 'uncollected' : status;
}

function describeClaim(winner: DrawWinner, timeZone: string): string {
  const { status, claimBy, collectBy, collectedAt } = winner;
  const storeName = winner.storeName ?? 'A former store';
  if (status === 'forfeited' || status === 'skipped') {
    return 'Card blocked or account deleted';
  }
  if (collectedAt) {
    return `${storeName}, on ${formatInstant(collectedAt, 'dayMonth', timeZone)}`;
  }
  if (collectBy) {
    return `${storeName}, until ${formatDate(collectBy, 'dayMonth')}`;
  }
  return claimBy ? `Deadline: ${formatInstant(claimBy, 'weekdayDayMonthTime', timeZone)}` : '';
}

export function WinnerTable({ drawId }: { drawId: string }): ReactNode {
  const { today, chain } = useSession();
  const entrantColumns = useEntrantColumns();
  const { data, error } = useRouteQuery(officeDrawResultRoutes.listWinners, {
    params: { id: drawId },
  });

  if (!data) {
    return <LoadState error={error} />;
  }
  if (data.items.length === 0) {
    return (
      <EmptyState
        drawingUrl={trophyUrl}
        title="No winners"
        message="Nobody entered this draw. Copy it to next week to offer the prize again."
      />
    );
  }
  return (
    <PlainTable<DrawWinner>
      label="Winners and reserves"
      rows={data.items}
      columns={[
        { label: 'Rank', render: winner => winner.rank },
        ...entrantColumns,
        {
          label: 'Status',
          render: winner => <Tag {...STATUS_TAGS[getPrizeStatus(winner, today)]} />,
        },
        { label: 'Claim', render: winner => describeClaim(winner, chain.timeZone) },
      ]}
    />
  );
}
