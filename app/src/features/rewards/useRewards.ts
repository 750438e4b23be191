import { type Reward, rewardRoutes, type RewardStatus } from '@punnet/domain/rewards';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { usePagedQuery } from '../../services/usePagedQuery';

export function useRewards(status: RewardStatus): UseInfiniteQueryResult<{ items: Reward[] }> {
  return usePagedQuery(rewardRoutes.listRewards, { query: { status } });
}
