import GiftDrawing from '@punnet/brand/drawings/gift.svg';
import { getRewardStatus } from '@punnet/domain/rewards';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '../../components/ShortcutTile';
import { useChainToday } from '../../services/useServerTime';
import { useRewards } from './useRewards';

export function RewardsShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useChainToday();
  // The phone's copy may hold rewards that have expired since it was saved.
  const rewards = useRewards('available').data?.items.filter(
    reward => getRewardStatus(reward, today) === 'available',
  );

  return (
    <ShortcutTile
      drawing={GiftDrawing}
      title={t('rewards.title')}
      status={
        rewards ? t('rewards.readyCount', { count: rewards.length }) : t('rewards.shortcutIdle')
      }
      onPress={() => navigation.navigate('Rewards')}
    />
  );
}
