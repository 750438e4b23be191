import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';

/**
 * The app shows the open quiz that closes first, so one of two that close together would stay
 * hidden. Call this after a write that gives the draw a quiz or a new closing time.
 */
export async function assertNoQuizOverlap(
  transaction: Database,
  drawId: string,
  field: 'closesAt' | 'drawId',
): Promise<void> {
  const otherQuiz = await transaction
    .selectFrom('draw')
    .innerJoin('quiz', 'quiz.drawId', 'draw.id')
    .innerJoin('draw as otherDraw', 'otherDraw.closesAt', 'draw.closesAt')
    .innerJoin('quiz as otherQuiz', 'otherQuiz.drawId', 'otherDraw.id')
    .select('otherQuiz.title')
    .where('draw.id', '=', drawId)
    .where('otherDraw.id', '<>', drawId)
    .executeTakeFirst();
  if (otherQuiz) {
    const message = `“${otherQuiz.title}” runs at the same time, and the app shows only one quiz.`;
    throw new HttpError(409, 'quiz_overlap', message, field);
  }
}
