import { rewardRoutes } from '@punnet/domain/rewards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailQueryView } from '../../components/DetailQueryView';
import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { RewardsGate } from '../../features/rewards/RewardsGate';
import type { ScreenProps } from '../../libs/routes';
import { useApiQuery } from '../../services/apiQueries';
import { useMember } from '../../services/useMember';
import { RewardDetail } from './RewardDetail';

export function RewardScreen({ route }: ScreenProps<'Reward'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const query = useApiQuery(rewardRoutes.getReward, { params: { id: route.params.rewardId } });
  const title = t('rewards.detailTitle');

  if (!member) {
    return (
      <Screen toolbar={<Toolbar title={title} />}>
        <RewardsGate />
      </Screen>
    );
  }
  return (
    <DetailQueryView title={title} query={query}>
      {reward => <RewardDetail reward={reward} />}
    </DetailQueryView>
  );
}
