import { type GameStatus, PLAYS_PER_DAY } from '@punnet/domain/game';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import { hasVouchersLeft } from './budget';
import { findGameSettings } from './gameSettings';

export async function getGameStatus(
  context: ServerContext,
  participantId: string,
): Promise<GameStatus> {
  const { db } = context;
  const date = getChainDate(context);
  const settings = await findGameSettings(db);
  const sessions = await db
    .selectFrom('gameSession')
    .select('playNumber')
    .where('participantId', '=', participantId)
    .where('playedOn', '=', date)
    .execute();

  return {
    date,
    terms: settings?.isEnabled ? settings : null,
    playsLeft: PLAYS_PER_DAY - sessions.length,
    hasVouchersLeft: settings !== undefined && (await hasVouchersLeft(db, settings, date)),
  };
}
