import GiftDrawing from '@punnet/brand/drawings/gift.svg';
import { type RewardStatus, rewardStatusSchema } from '@punnet/domain/rewards';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FilterTabs } from '../../components/FilterTabs';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import { useCard } from '../../features/card/CardProvider';
import { UpcomingGifts } from '../../features/gifts/UpcomingGifts';
import { NextVoucherPanel } from '../../features/points/NextVoucherPanel';
import { RewardsGate } from '../../features/rewards/RewardsGate';
import { RewardTicket } from '../../features/rewards/RewardTicket';
import { useRewards } from '../../features/rewards/useRewards';

function UpcomingRewards(): ReactNode {
  const { t } = useTranslation();
  const { card } = useCard();
  return (
    card && (
      <Column gap="sm">
        <SectionHeader title={t('rewards.onTheWay')} />
        <NextVoucherPanel points={card.points} />
        <UpcomingGifts />
      </Column>
    )
  );
}

function RewardList({ status }: { status: RewardStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useRewards(status)}
      renderRow={reward => <RewardTicket reward={reward} />}
      emptyState={
        <EmptyState
          drawing={GiftDrawing}
          title={t(`rewards.emptyTitles.${status}`)}
          message={t(`rewards.emptyMessages.${status}`)}
        />
      }
      footer={status === 'available' ? <UpcomingRewards /> : undefined}
    />
  );
}

export function RewardsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RewardStatus>('available');
  const options = rewardStatusSchema.options.map(value => ({
    value,
    label: t(`rewards.statuses.${value}`),
  }));

  return (
    <Screen toolbar={<Toolbar title={t('rewards.title')} />}>
      <RewardsGate>
        <FilterTabs options={options} value={status} onChange={setStatus} />
        <RewardList key={status} status={status} />
      </RewardsGate>
    </Screen>
  );
}
