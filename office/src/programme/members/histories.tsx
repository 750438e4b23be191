import memberCardUrl from '@punnet/brand/drawings/member-card.svg';
import receiptUrl from '@punnet/brand/drawings/receipt.svg';
import shoppingListUrl from '@punnet/brand/drawings/shopping-list.svg';
import voucherUrl from '@punnet/brand/drawings/voucher.svg';
import { formatDate } from '@punnet/domain/format';
import { officeMemberRoutes } from '@punnet/domain/office';
import { formatPointsChange, type PointsEntry } from '@punnet/domain/points';
import upperFirst from 'lodash/upperFirst.js';
import type { ReactNode } from 'react';

import { Tag } from '../../components/Tag';
import { DateTime, Money } from '../../components/values';
import { HistoryTable } from './HistoryTable';
import { ReceiptButton } from './ReceiptButton';

const POINTS_KIND_LABELS: Record<PointsEntry['kind'], string> = {
  receipt: 'Receipt',
  voucher: 'Exchanged for a voucher',
  withdrawal: 'Voucher taken back',
  adjustment: 'Adjusted by staff',
};

interface HistoryProps {
  memberId: string;
}

export function ReceiptHistory({ memberId }: HistoryProps): ReactNode {
  return (
    <HistoryTable
      label="Receipts"
      memberId={memberId}
      route={officeMemberRoutes.listReceipts}
      columns={[
        {
          label: 'Date',
          render: receipt => <ReceiptButton memberId={memberId} receipt={receipt} />,
        },
        { label: 'Store', render: receipt => receipt.storeName },
        { label: 'Items', align: 'right', render: receipt => receipt.itemCount },
        {
          label: 'Points',
          align: 'right',
          render: receipt => formatPointsChange(receipt.pointsEarned),
        },
        { label: 'Total', align: 'right', render: receipt => <Money cents={receipt.totalCents} /> },
      ]}
      empty={{
        drawingUrl: receiptUrl,
        title: 'No receipts yet',
        message: 'One arrives each time a till scans this card.',
      }}
    />
  );
}

export function PointsHistory({ memberId }: HistoryProps): ReactNode {
  return (
    <HistoryTable
      label="Points history"
      memberId={memberId}
      route={officeMemberRoutes.listPointsEntries}
      columns={[
        { label: 'Date', render: entry => <DateTime instant={entry.createdAt} /> },
        { label: 'Event', render: entry => POINTS_KIND_LABELS[entry.kind] },
        { label: 'Detail', render: entry => entry.subject },
        {
          label: 'Points',
          align: 'right',
          render: entry => <b>{formatPointsChange(entry.points)}</b>,
        },
      ]}
      empty={{
        drawingUrl: memberCardUrl,
        title: 'No points yet',
        message: 'If a till missed the card, add the points with “Adjust points”.',
      }}
    />
  );
}

export function RewardHistory({ memberId }: HistoryProps): ReactNode {
  return (
    <HistoryTable
      label="Rewards"
      memberId={memberId}
      route={officeMemberRoutes.listRewards}
      columns={[
        { label: 'Reward', render: reward => <b>{reward.title}</b> },
        { label: 'Value', render: ({ valueCents }) => valueCents && <Money cents={valueCents} /> },
        { label: 'From', render: reward => upperFirst(reward.source) },
        { label: 'Last day', render: reward => formatDate(reward.expiresAt, 'dayMonthYear') },
        { label: 'Used', render: ({ usedAt }) => usedAt && <DateTime instant={usedAt} /> },
        {
          label: 'Status',
          render: ({ status }) => (
            <Tag label={upperFirst(status)} tint={status === 'available' ? 'produce' : 'panel'} />
          ),
        },
      ]}
      empty={{
        drawingUrl: voucherUrl,
        title: 'No rewards yet',
        message: 'Vouchers, gifts and prizes show here. Add one with “Give a reward”.',
      }}
    />
  );
}

export function ChangeHistory({ memberId }: HistoryProps): ReactNode {
  return (
    <HistoryTable
      label="Staff changes"
      memberId={memberId}
      route={officeMemberRoutes.listChanges}
      columns={[
        { label: 'Date', render: change => <DateTime instant={change.createdAt} /> },
        { label: 'Change', render: change => <b>{change.summary}</b> },
        { label: 'Reason', render: change => change.reason },
        { label: 'By', render: change => change.staffEmail },
      ]}
      empty={{
        drawingUrl: shoppingListUrl,
        title: 'No changes by staff',
        message: 'Whatever an admin does to this account shows here, with its reason.',
      }}
    />
  );
}
