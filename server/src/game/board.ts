import { findMatchingFruit, type GameBoard, gameBoardSchema } from '@punnet/domain/game';

import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';

export async function getGameBoard(db: Database, sessionId: string): Promise<GameBoard> {
  const session = await db
    .selectFrom('gameSession')
    .select('crates')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('play'));
  const crates = gameBoardSchema.shape.crates.parse(session.crates);
  return { crates, matchingFruit: findMatchingFruit(crates) ?? null };
}
