import staticFiles from '@fastify/static';
import { GAME_PAGE_PATH, gameRoutes } from '@punnet/domain/game';

import { assertCardActive } from '../card/cards';
import type { Feature } from '../platform/feature';
import { resolveProjectPath } from '../platform/paths';
import { getGameBoard } from './board';
import { getGameStatus } from './gameStatus';
import { createGameSession } from './sessions';
import { verifyTicket } from './tickets';

export const gameFeature: Feature = {
  registerRoutes(router, context) {
    void router.http.register(staticFiles, {
      root: resolveProjectPath('game', 'dist'),
      prefix: GAME_PAGE_PATH,
      decorateReply: false,
    });

    router.handle(gameRoutes.getStatus, ({ caller }) =>
      getGameStatus(context, caller.participantId),
    );

    router.handle(gameRoutes.createSession, ({ caller, headers }) => {
      assertCardActive(caller);
      return createGameSession(context, caller, headers['idempotency-key'] ?? null);
    });

    router.handle(gameRoutes.getBoard, ({ body }) =>
      getGameBoard(context.db, verifyTicket(context, body.ticket)),
    );
  },
  async exportMemberData({ db }, memberId) {
    const gamePlays = await db
      .selectFrom('gameSession')
      .leftJoin('reward', 'reward.id', 'gameSession.rewardId')
      .select(['startedAt', 'crates', 'reward.title as prize'])
      .where('gameSession.memberId', '=', memberId)
      .orderBy('startedAt')
      .execute();
    return { gamePlays };
  },
};
