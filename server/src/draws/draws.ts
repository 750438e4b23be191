import { addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { type Draw, getDrawStatus } from '@punnet/domain/draws';
import { getImageSet } from '@punnet/domain/media';
import { sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import { createNotFoundError, HttpError } from '../platform/http/httpError';
import { expandBaskets } from './baskets';
import { hashText } from './drawCrypto';

const PAGE_SIZE = 20;
/** How long before it opens a draw is listed. */
const PREVIEW_PERIOD_MS = 7 * DAY_MS;

/** The draws as anyone may see them at `now`, latest closing first. */
export async function listDraws(db: Database, drawIds: string[], now: Date): Promise<Draw[]> {
  const rows = await db
    .selectFrom('draw')
    .selectAll()
    .select(builder => [
      'houseBasket as basket',
      builder
        .selectFrom('drawEntryCounter')
        .select(({ fn }) => fn.sum<number>('entryCount').as('total'))
        .whereRef('drawId', '=', 'draw.id')
        .as('entryCount'),
    ])
    .where('id', '=', sql<string>`any(${drawIds})`)
    .orderBy('closesAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

  return (await expandBaskets(db, rows)).map(({ slotCount, valueLimitCents, basket, ...row }) => {
    const status = getDrawStatus(row, now);
    const isContest = slotCount !== null && valueLimitCents !== null;
    return {
      ...row,
      status,
      image: getImageSet(row.imageKey),
      opensAt: row.opensAt.toISOString(),
      closesAt: row.closesAt.toISOString(),
      drawnAt: row.drawnAt?.toISOString() ?? null,
      entryCount: row.entryCount ?? 0,
      contest: isContest ? { slotCount, valueLimitCents, houseBasket: basket } : null,
      seedHash: status === 'upcoming' ? null : hashText(row.seed),
      seed: status === 'drawn' ? row.seed : null,
    };
  });
}

export async function getDraw(db: Database, drawId: string, now: Date): Promise<Draw> {
  const [draw] = await listDraws(db, [drawId], now);
  if (!draw) {
    throw createNotFoundError('draw');
  }
  return draw;
}

/** `cursor` is the id of the last draw of the previous page. */
export async function getDrawPage(
  db: Database,
  cursor: string | undefined,
  now: Date,
): Promise<{ drawIds: string[]; nextCursor?: string }> {
  let query = db
    .selectFrom('draw')
    .select('id')
    .where('opensAt', '<=', addMilliseconds(now, PREVIEW_PERIOD_MS))
    .orderBy('closesAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const { closesAt } = await db
      .selectFrom('draw')
      .select('closesAt')
      .where('id', '=', cursor)
      .executeTakeFirstOrThrow(
        () => new HttpError(400, 'invalid_cursor', 'That page doesn’t exist.', 'cursor'),
      );
    query = query.where(sql<boolean>`(closes_at, id) < (${closesAt}, ${cursor})`);
  }
  const rows = await query.execute();
  const drawIds = rows.slice(0, PAGE_SIZE).map(row => row.id);
  return { drawIds, nextCursor: rows.length > PAGE_SIZE ? drawIds.at(-1) : undefined };
}
