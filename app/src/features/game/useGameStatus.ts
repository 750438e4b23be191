import { gameRoutes, type GameStatus, getGameStatusOn } from '@punnet/domain/game';

import type { Loadable } from '../../components/QueryView';
import { useApiQuery } from '../../services/apiQueries';
import { useChainToday } from '../../services/useServerTime';

export function useGameStatus(): Loadable<GameStatus> {
  const today = useChainToday();
  const { data, error, refetch } = useApiQuery(gameRoutes.getStatus, {});
  return { data: data && getGameStatusOn(data, today), error, refetch };
}
