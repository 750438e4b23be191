import { Readable } from 'node:stream';

import type { RecordHeader } from '@punnet/domain/draws';

import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { selectCandidates } from './candidates';
import { getDraw } from './draws';

/** Small enough that hashing one batch holds the event loop for about a millisecond. */
export const TICKET_BATCH_SIZE = 500;

/** Yields a draw's ticket codes in ascending order. */
export async function* readTicketBatches(db: Database, drawId: string): AsyncGenerator<string[]> {
  let lastTicketCode: string | undefined = '';
  while (lastTicketCode !== undefined) {
    const rows: { ticketCode: string }[] = await db
      .selectFrom('drawEntry')
      .select('ticketCode')
      .where('drawId', '=', drawId)
      .where('ticketCode', '>', lastTicketCode)
      .orderBy('ticketCode')
      .limit(TICKET_BATCH_SIZE)
      .execute();
    yield rows.map(row => row.ticketCode);
    lastTicketCode = rows[TICKET_BATCH_SIZE - 1]?.ticketCode;
  }
}

async function* generateRecordText(db: Database, header: RecordHeader): AsyncGenerator<string> {
  yield `${JSON.stringify(header)}\n`;
  for await (const ticketCodes of readTicketBatches(db, header.drawId)) {
    yield ticketCodes.map(ticketCode => `${ticketCode}\n`).join('');
  }
}

/** The stream holds no database connection while it waits for a slow reader. */
export async function createRecordStream(
  db: Database,
  drawId: string,
  now: Date,
): Promise<Readable> {
  const { seed, seedHash, entryCount, winnerCount } = await getDraw(db, drawId, now);
  if (seed === null || seedHash === null) {
    throw new HttpError(409, 'not_drawn', 'The record is published after the draw.');
  }
  const candidates = await selectCandidates(db).where('drawId', '=', drawId).execute();
  const ticketCodes = candidates.map(candidate => candidate.ticketCode);
  const header = {
    drawId,
    seedHash,
    seed,
    entryCount,
    winnerCount,
    winners: ticketCodes.slice(0, winnerCount),
    reserves: ticketCodes.slice(winnerCount),
  };
  return Readable.from(generateRecordText(db, header), { objectMode: false });
}
