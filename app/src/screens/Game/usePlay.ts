import { gameRoutes, type GameSession } from '@punnet/domain/game';
import { rewardRoutes } from '@punnet/domain/rewards';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { ApiError } from '../../libs/apiError';
import { useApiCache } from '../../services/apiQueries';
import { getMemberStorageKey } from '../../services/memberStorage';
import { useRuntime } from '../../services/runtime';

export type PlayMutation = UseMutationResult<GameSession, Error, void>;

interface PlayCallbacks {
  onStart: (session: GameSession) => void;
  onRefusal: () => void;
}

export function usePlay(memberId: string, { onStart, onRefusal }: PlayCallbacks): PlayMutation {
  const { api, services } = useRuntime();
  const apiCache = useApiCache();

  // The key is stored until a reply arrives, so a retry gets the same play, even after a restart.
  async function createSession(): Promise<GameSession> {
    const storageKey = getMemberStorageKey(memberId, 'gameIdempotencyKey');
    const idempotencyKey = (await services.storage.getItem(storageKey)) ?? createUuid();
    await services.storage.setItem(storageKey, idempotencyKey);
    const session = await api.call(gameRoutes.createSession, {
      headers: { 'idempotency-key': idempotencyKey },
      body: {},
    });
    await services.storage.removeItem(storageKey);
    return session;
  }

  return useMutation({
    mutationFn: createSession,
    onSuccess(session) {
      onStart(session);
      apiCache.setData(gameRoutes.getStatus, {}, session.game);
      if (session.reward) {
        void apiCache.invalidate(rewardRoutes.listRewards);
      }
    },
    async onError(error) {
      if (error instanceof ApiError && error.kind === 'refused') {
        await apiCache.invalidate(gameRoutes.getStatus);
        onRefusal();
      }
    },
  });
}
