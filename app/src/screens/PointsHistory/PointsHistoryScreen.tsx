import MemberCardDrawing from '@punnet/brand/drawings/member-card.svg';
import { formatFaceValue, pointsRoutes } from '@punnet/domain/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { ShowCardButton } from '../../features/card/ShowCardButton';
import { NextVoucherPanel } from '../../features/points/NextVoucherPanel';
import { RewardsGate } from '../../features/rewards/RewardsGate';
import { useChain } from '../../services/useChain';
import { usePagedQuery } from '../../services/usePagedQuery';
import { PointsEntryRow } from './PointsEntryRow';

function BalancePanel({
  points,
  carriedCents,
}: {
  points: number;
  carriedCents: number;
}): ReactNode {
  const { t } = useTranslation();
  const chain = useChain();
  const sentences = [
    t('card.history.rule', { amount: formatFaceValue(chain.centsPerPoint, chain.currency) }),
    carriedCents > 0 && t('card.history.carried', { amount: chain.formatMoney(carriedCents) }),
    points < 0 && t('card.history.debt'),
  ];
  return (
    <NextVoucherPanel points={points}>
      <Text variant="small" color="muted">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </NextVoucherPanel>
  );
}

export function PointsHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(pointsRoutes.listPointsEntries, { query: {} });

  return (
    <Screen toolbar={<Toolbar title={t('card.history.title')} />}>
      <RewardsGate>
        <PagedList
          query={query}
          header={query.data && <BalancePanel {...query.data} />}
          renderRow={entry => <PointsEntryRow entry={entry} />}
          emptyState={
            <EmptyState
              drawing={MemberCardDrawing}
              title={t('card.history.emptyTitle')}
              message={t('card.history.emptyMessage')}
            >
              <ShowCardButton />
            </EmptyState>
          }
        />
      </RewardsGate>
    </Screen>
  );
}
